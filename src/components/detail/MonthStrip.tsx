import { StyleSheet, View } from 'react-native';
import { MONTHS } from '@/catalog/months';
import type { Bird } from '@/catalog/types';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { formatMonth, formatMonthRanges } from '@/i18n/format';
import { radii, spacing } from '@/theme';
import { Row } from '../Row';
import { Text } from '../Text';

export function MonthStrip({ bird }: { bird: Bird }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const { isLargeText } = useLayout();
  const legend = [
    { key: 'detail.present', months: bird.presentMonths, backgroundColor: colors.surfaceStrong },
    { key: 'detail.singing', months: bird.singingMonths, backgroundColor: colors.primary },
  ] as const;

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.strip}>
        {MONTHS.map((month) => {
          const isSinging = bird.singingMonths.includes(month);
          const presenceColor = bird.presentMonths.includes(month) ? colors.surfaceStrong : colors.background;
          const colorStyle = isSinging
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: presenceColor, borderColor: colors.surfaceStrong };
          return (
            <Text
              key={month}
              variant="captionStrong"
              color={isSinging ? 'onFill' : 'textSecondary'}
              isCentered
              style={[styles.month, isLargeText && styles.largeMonth, colorStyle]}
            >
              {formatMonth(month, language, 'narrow')}
            </Text>
          );
        })}
      </View>
      {legend
        .filter(({ months }) => months.length > 0)
        .map(({ key, months, backgroundColor }) => (
          <Row key={key} style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color="textSecondary" style={styles.legendText}>
              {t(key, { months: formatMonthRanges(months, language, t) })}
            </Text>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginBottom: spacing.xs },
  month: { flexGrow: 1, flexBasis: 0, paddingVertical: 6, borderRadius: radii.chip, borderWidth: 1 },
  // Six months a line.
  largeMonth: { flexBasis: '15%' },
  legendRow: { gap: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  legendText: { flex: 1 },
});
