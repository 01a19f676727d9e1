import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { radii, sizes, spacing, type ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive';

const VARIANT_COLORS: Record<
  Variant | 'disabled',
  { fill?: ColorName; border: ColorName; content: ColorName }
> = {
  primary: { fill: 'primary', border: 'primary', content: 'onFill' },
  secondary: { border: 'border', content: 'textSecondary' },
  destructive: { fill: 'wrong', border: 'wrong', content: 'onFill' },
  disabled: { fill: 'surfaceStrong', border: 'surfaceStrong', content: 'textSecondary' },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: Props) {
  const colors = useColors();
  const { fill, border, content } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: fill && colors[fill], borderColor: colors[border] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <Text variant="label" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
