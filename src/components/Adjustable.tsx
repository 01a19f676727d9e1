import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { clampValue } from '@/clampValue';
import { useTranslation } from '@/context/LanguageContext';

export type AdjustableProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

type Props = AdjustableProps & {
  step?: number;
  valueText?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A value that a screen reader user changes by swiping up or down. */
export function Adjustable({
  label,
  value,
  min,
  max,
  onChange,
  step = 1,
  valueText = String(value),
  style,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      // role="slider" does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[
        { name: 'increment', label: t('common.increase', { label }) },
        { name: 'decrement', label: t('common.decrease', { label }) },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(clampValue(nativeEvent.actionName === 'increment' ? value + step : value - step, min, max))
      }
      style={style}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
