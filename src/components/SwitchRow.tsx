import { Switch } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { spacing } from '@/theme';
import { FormRow } from './FormRow';

type Props = { label: string; value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ label, value, onChange }: Props) {
  const colors = useColors();
  return (
    <FormRow label={label}>
      <Switch
        // Switch does not pass aria-label on to the native view.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.md}
        trackColor={{ false: colors.badge, true: colors.primary }}
        ios_backgroundColor={colors.badge}
        thumbColor={colors.switchThumb}
      />
    </FormRow>
  );
}
