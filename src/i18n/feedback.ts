import type { TFunction } from 'i18next';
import { listBirdIdsByOutcome } from '@/quiz/scoring';
import type { QuizRound } from '@/quiz/session';

/** Returns the shown and spoken result of a round, such as "Correct: Blackbird. Missed: Robin." */
export function formatRoundFeedback(
  round: QuizRound,
  getBirdName: (birdId: string) => string,
  t: TFunction,
): string {
  const sentences = (['correct', 'missed'] as const).flatMap((outcome) => {
    const names = listBirdIdsByOutcome(round, outcome).map(getBirdName);
    return names.length > 0 ? [t(`feedback.${outcome}`, { names: names.join(', ') })] : [];
  });
  return sentences.join(' ');
}
