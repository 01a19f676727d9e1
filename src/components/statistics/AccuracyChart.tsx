import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { formatPercentage } from '@/i18n/format';
import { listWeeklyAccuracy } from '@/quiz/history';
import { spacing } from '@/theme';
import { Card } from '../Card';
import { Text } from '../Text';

const BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

export function AccuracyChart() {
  const { t } = useTranslation();
  const colors = useColors();
  const weekCount = useLayout().isLargeText ? 4 : 8;
  const weeks = listWeeklyAccuracy(useProgress('history'), useToday().today, weekCount);
  const formatWeek = (weeksAgo: number) =>
    weeksAgo === 0 ? t('chart.thisWeek') : t('chart.weeksAgo', { count: weeksAgo });
  const spokenWeeks = weeks
    .filter(({ percentage }) => percentage !== null)
    .map(({ weeksAgo, percentage }) =>
      t('common.labelledValue', { label: formatWeek(weeksAgo), value: formatPercentage(percentage, t) }),
    );

  return (
    <Card
      accessible
      role="img"
      aria-label={[t('chart.title'), ...spokenWeeks].join('. ')}
      style={styles.card}
    >
      <Text variant="label">{t('chart.title')}</Text>
      <View style={styles.bars}>
        {weeks.map(({ weeksAgo, percentage }) => {
          const barColor = weeksAgo === 0 ? colors.primary : colors.chart;
          const height = Math.max(MIN_BAR_HEIGHT, ((percentage ?? 0) / 100) * BAR_HEIGHT);
          return (
            <View key={weeksAgo} style={styles.column}>
              <Text variant="captionStrong" color="textSecondary" isCentered>
                {percentage ?? '–'}
              </Text>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: percentage === null ? colors.surfaceStrong : barColor },
                ]}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        {[weekCount - 1, 0].map((weeksAgo) => (
          <Text
            key={weeksAgo}
            variant="caption"
            color="textSecondary"
            style={[styles.column, weeksAgo === 0 && styles.axisEnd]}
          >
            {formatWeek(weeksAgo)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1 },
  bar: { borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  axis: { flexDirection: 'row' },
  axisEnd: { textAlign: 'right' },
});
