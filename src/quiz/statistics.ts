import { z } from 'zod/v3';
import type { BirdFacts } from '@/catalog/types';
import { calculatePercentage } from './scoring';
import type { QuizRound } from './session';

const birdStatSchema = z.strictObject({
  played: z.number().int().positive(),
  correct: z.number().int().nonnegative(),
  lastSeenAt: z.string().datetime(),
  lastRecordingId: z.string(),
});

/** Keyed by bird id. A bird that was never played has no entry. */
export const birdStatsSchema = z.record(birdStatSchema);

export type BirdStat = z.infer<typeof birdStatSchema>;
export type BirdStats = z.infer<typeof birdStatsSchema>;

export function addRoundToStats(stats: BirdStats, round: QuizRound, now: Date): BirdStats {
  const updatedStats = { ...stats };
  for (const { birdId, recordingId } of round.tracks) {
    const { played, correct } = stats[birdId] ?? { played: 0, correct: 0 };
    updatedStats[birdId] = {
      played: played + 1,
      correct: round.selectedBirdIds.includes(birdId) ? correct + 1 : correct,
      lastSeenAt: now.toISOString(),
      lastRecordingId: recordingId,
    };
  }
  return updatedStats;
}

/** Returns a percentage, or `null` for a bird that was never played. */
export function calculateSuccessRate(stat: BirdStat | undefined): number | null {
  return stat ? calculatePercentage(stat.correct, stat.played) : null;
}

/** Sorts the lowest success rate first and unplayed birds last. Ties keep the order of `birds`. */
export function sortBirdsByRate<Entry extends BirdFacts>(birds: readonly Entry[], stats: BirdStats): Entry[] {
  const getSortKey = (bird: Entry) => calculateSuccessRate(stats[bird.id]) ?? Number.MAX_VALUE;
  return [...birds].sort((first, second) => getSortKey(first) - getSortKey(second));
}
