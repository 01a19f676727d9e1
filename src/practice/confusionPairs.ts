import { z } from 'zod/v3';
import { listBirdIdsByOutcome } from '@/quiz/scoring';
import type { QuizRound } from '@/quiz/session';

const MAX_CONFUSION_COUNT = 200;

/** How often `selectedBirdId` was chosen for `targetBirdId`. The most recent entry is last. */
export const confusionsSchema = z.array(
  z.strictObject({
    targetBirdId: z.string(),
    selectedBirdId: z.string(),
    count: z.number().int().positive(),
  }),
);

type Confusions = z.infer<typeof confusionsSchema>;
export type BirdIdPair = [string, string];
export type ConfusionPair = { birdIds: BirdIdPair; count: number };

/** Returns [missed, wrong] when the round has exactly one of each; any other round is ambiguous. */
export function findRoundConfusion(round: QuizRound): BirdIdPair | null {
  const [missedBirdId, ...otherMissed] = listBirdIdsByOutcome(round, 'missed');
  const [wrongBirdId, ...otherWrong] = listBirdIdsByOutcome(round, 'wrong');
  if (!missedBirdId || !wrongBirdId || otherMissed.length > 0 || otherWrong.length > 0) return null;
  return [missedBirdId, wrongBirdId];
}

export function addRoundToConfusions(confusions: Confusions, round: QuizRound): Confusions {
  const birdIds = findRoundConfusion(round);
  if (!birdIds) return confusions;
  const [targetBirdId, selectedBirdId] = birdIds;
  const existing = confusions.find(
    (entry) => entry.targetBirdId === targetBirdId && entry.selectedBirdId === selectedBirdId,
  );
  const updated = { targetBirdId, selectedBirdId, count: (existing?.count ?? 0) + 1 };
  return [...confusions.filter((entry) => entry !== existing), updated].slice(-MAX_CONFUSION_COUNT);
}

export function removeConfusionPair(confusions: Confusions, birdIds: readonly string[]): Confusions {
  return confusions.filter(
    (entry) => !(birdIds.includes(entry.targetBirdId) && birdIds.includes(entry.selectedBirdId)),
  );
}

/** Merges both directions of each pair and sorts the most frequent first. */
export function listConfusionPairs(confusions: Confusions): ConfusionPair[] {
  const pairsByKey = new Map<string, ConfusionPair>();
  for (const { targetBirdId, selectedBirdId, count } of confusions) {
    const key = [targetBirdId, selectedBirdId].sort().join();
    pairsByKey.set(key, {
      birdIds: [targetBirdId, selectedBirdId],
      count: count + (pairsByKey.get(key)?.count ?? 0),
    });
  }
  return [...pairsByKey.values()].sort((first, second) => second.count - first.count);
}
