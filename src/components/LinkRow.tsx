import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { RowContent } from './Row';
import { Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** Omitted for large text. */
  decoration: ReactNode;
  onPress: () => void;
  titleVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
};

/** A card that opens another screen. */
export function LinkRow({ title, subtitle, decoration, onPress, titleVariant = 'label', style }: Props) {
  const colors = useColors();
  const { isLargeText } = useLayout();
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors.surface }, style]}
    >
      {!isLargeText && decoration}
      <RowContent>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </RowContent>
      <Icon name="chevron-right" size={14} color="border" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
