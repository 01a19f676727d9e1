import { StyleSheet, View } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { radii, sizes, spacing } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  isIconOnly?: boolean;
  /** Replaces `label` for a screen reader. */
  spokenLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  isIconOnly = false,
  spokenLabel = label,
}: Props) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.surfaceStrong, borderColor: colors.text }
    : { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <Touchable
      label={spokenLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, colorStyle]}>
        {icon && (
          <Icon name={icon} size={isIconOnly ? 18 : 13} color={isSelected ? 'text' : 'textSecondary'} />
        )}
        {!isIconOnly && (
          <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
