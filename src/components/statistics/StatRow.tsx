import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { formatBirdStat, formatPercentage } from '@/i18n/format';
import { calculateSuccessRate, type BirdStat } from '@/quiz/statistics';
import { spacing } from '@/theme';
import { BirdName } from '../bird/BirdName';
import { BirdThumbnail } from '../bird/BirdThumbnail';
import { RowContent } from '../Row';
import { Touchable } from '../Touchable';
import { SuccessRate } from './SuccessRate';

type Props = { bird: Bird; stat: BirdStat | undefined; today: number };

export const StatRow = memo(function StatRow({ bird, stat, today }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const colors = useColors();
  const { isLargeText } = useLayout();
  const labelParts = [
    bird.names[language],
    stat && formatPercentage(calculateSuccessRate(stat), t),
    formatBirdStat(stat, today, language, t),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('BirdDetail', { birdId: bird.id })}
      style={[styles.row, { borderColor: colors.surface }]}
    >
      {!isLargeText && <BirdThumbnail bird={bird} />}
      <RowContent>
        <SuccessRate title={<BirdName bird={bird} />} stat={stat} today={today} />
      </RowContent>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
});
