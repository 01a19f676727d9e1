import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useLayout } from '@/hooks/useLayout';
import { formatPercentage } from '@/i18n/format';
import {
  calculateExamPassScore,
  calculateMaxScore,
  calculatePercentage,
  isSessionPassed,
  listCorrectBirdIds,
  PAIR_DRILL_PASS_SCORE,
} from '@/quiz/scoring';
import { getSessionRules, type QuizSession } from '@/quiz/session';
import { spacing } from '@/theme';
import { Mascot } from '../Mascot';
import { Notice } from '../Notice';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

const RATINGS = [
  { minPercentage: 100, key: 'perfect' },
  { minPercentage: 70, key: 'good' },
  { minPercentage: 40, key: 'fair' },
] as const;

export function ResultSummary({ session }: { session: QuizSession }) {
  const { t } = useTranslation();
  const { isShort, isLargeText } = useLayout();
  const { getBirdName } = useCatalog();
  const maxScore = calculateMaxScore(session);
  const percentage = calculatePercentage(session.score, maxScore);
  const percentageText = formatPercentage(percentage, t);
  const pointsText = t('result.points', { score: session.score, count: maxScore });
  const { title, message } = describeResult(session, percentage ?? 0, t);

  return (
    <View style={styles.summary}>
      <View style={styles.ring}>
        <ProgressRing
          size={isShort ? 150 : 180}
          fraction={(percentage ?? 0) / 100}
          color={isSessionPassed(session) ? 'correct' : 'primary'}
          label={`${percentageText}, ${pointsText}`}
        >
          <Text variant={isShort || isLargeText ? 'display' : 'figure'}>{percentageText}</Text>
          <Text variant="caption" color="textSecondary" isCentered style={styles.points}>
            {pointsText}
          </Text>
        </ProgressRing>
        {!isLargeText && (
          <View style={styles.mascot}>
            <Mascot size={72} />
          </View>
        )}
      </View>
      <Text role="heading" variant="display" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {session.excludedBirdIds.length > 0 && (
        <Notice
          message={t('result.excluded', { names: session.excludedBirdIds.map(getBirdName).join(', ') })}
        />
      )}
      {session.endedEarly && <Notice isError message={t('result.endedEarly')} />}
    </View>
  );
}

function describeResult(
  session: QuizSession,
  percentage: number,
  t: TFunction,
): { title: string; message: string } {
  const total = calculateMaxScore(session);
  const verdict = isSessionPassed(session) ? 'passed' : 'failed';
  if (session.mode === 'exam') {
    return {
      title: t(`result.exam.${verdict}`),
      message: t('result.exam.message', { passScore: calculateExamPassScore(total), total }),
    };
  }
  if (session.mode === 'pairDrill') {
    return {
      title: t(`result.pairDrill.${verdict}`),
      message: t(`result.pairDrill.${verdict}Message`, { passScore: PAIR_DRILL_PASS_SCORE }),
    };
  }
  const { simultaneous } = getSessionRules(session);
  const correctCount = listCorrectBirdIds(session).length;
  const rating = RATINGS.find(({ minPercentage }) => percentage >= minPercentage)?.key ?? 'low';
  return {
    title: t(`result.rating.${rating}`),
    message:
      simultaneous > 1
        ? t('result.namedTogether', { correctCount, total, simultaneous })
        : t('result.named', { correctCount, count: total }),
  };
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  ring: { alignSelf: 'center' },
  points: { maxWidth: '76%' },
  mascot: { position: 'absolute', right: -48, bottom: -spacing.xs },
});
