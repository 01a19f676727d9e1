import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { formatBirdStat, formatPercentage } from '@/i18n/format';
import { calculateSuccessRate, type BirdStat } from '@/quiz/statistics';
import { spacing, type ColorName } from '@/theme';
import { ProgressBar } from '../ProgressBar';
import { Row, RowContent } from '../Row';
import { Text } from '../Text';

type Props = { title: ReactNode; stat: BirdStat | undefined; today: number };

export function SuccessRate({ title, stat, today }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const percentage = calculateSuccessRate(stat);
  return (
    <View style={styles.container}>
      <Row>
        <RowContent>{title}</RowContent>
        <Text variant="label">{formatPercentage(percentage, t)}</Text>
      </Row>
      <ProgressBar fraction={(percentage ?? 0) / 100} color={getRateColor(percentage ?? 0)} />
      <Text variant="caption" color="textSecondary">
        {formatBirdStat(stat, today, language, t)}
      </Text>
    </View>
  );
}

function getRateColor(percentage: number): ColorName {
  if (percentage >= 80) return 'correct';
  return percentage >= 50 ? 'chart' : 'warning';
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
