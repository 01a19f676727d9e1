import type { TFunction } from 'i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { resolveBirdIds } from '@/catalog/availability';
import { hyphenateName } from '@/catalog/hyphenateName';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useLayout } from '@/hooks/useLayout';
import { formatRoundFeedback } from '@/i18n/feedback';
import { calculateRoundScore, listBirdIdsByOutcome } from '@/quiz/scoring';
import type { QuizRound } from '@/quiz/session';
import { spacing } from '@/theme';
import { Badge } from '../Badge';
import { Mnemonic } from '../bird/Mnemonic';
import { Card } from '../Card';
import { Mascot } from '../Mascot';
import { Text } from '../Text';
import type { PanelSize } from './roundLayout';

/** More names than this take the hint's line. */
const MAX_TARGET_COUNT_WITH_HINT = 2;

type Props = { round: QuizRound; size: PanelSize; style: StyleProp<ViewStyle> };

export function FeedbackPanel({ round, size, style }: Props) {
  const { t } = useTranslation();
  const { birdsById, getBirdName } = useCatalog();
  const score = calculateRoundScore(round);
  const [firstTarget] = resolveBirdIds(round.targetBirdIds, birdsById);
  const targetCount = round.targetBirdIds.length;
  const { isLargeText } = useLayout();
  const feedback = formatRoundFeedback(round, getBirdName, t);
  const hasPenalty = score < listBirdIdsByOutcome(round, 'correct').length;
  const isLarge = size === 'large';

  return (
    <Card accessible style={[styles.panel, isLarge && styles.stacked, style]}>
      {isLarge && <Mascot size={160} />}
      <View style={isLarge ? styles.stacked : styles.titleRow}>
        <Text variant="title" isCentered={isLarge} style={styles.title}>
          {formatTitle(round, t)}
        </Text>
        <Badge label={t('feedback.points', { count: score })} tone={score > 0 ? 'correct' : 'neutral'} />
      </View>
      <Text isCentered={isLarge}>{isLargeText ? hyphenateName(feedback) : feedback}</Text>
      {firstTarget && targetCount === 1 && size !== 'small' && (
        <View style={styles.mnemonic}>
          <Mnemonic bird={firstTarget} variant="bodyStrong" />
        </View>
      )}
      {(targetCount <= MAX_TARGET_COUNT_WITH_HINT || isLarge) && (
        <Text variant="caption" color="textSecondary" isCentered={isLarge}>
          {t(hasPenalty ? 'feedback.penaltyHint' : 'feedback.hint')}
        </Text>
      )}
    </Card>
  );
}

function formatTitle(round: QuizRound, t: TFunction): string {
  const correctCount = listBirdIdsByOutcome(round, 'correct').length;
  const total = round.targetBirdIds.length;
  if (correctCount === total) return t('feedback.titleAll');
  return correctCount === 0 ? t('feedback.titleNone') : t('feedback.titleSome', { correctCount, total });
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', gap: 2, paddingVertical: spacing.sm },
  stacked: { maxWidth: '100%', alignItems: 'center', gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
  mnemonic: { maxWidth: '100%', marginVertical: spacing.xs },
});
