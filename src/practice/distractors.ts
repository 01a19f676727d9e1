import { areSimilarBirds } from '@/catalog/similarBirds';
import type { Bird } from '@/catalog/types';
import { sampleItems, type RandomSource } from '@/quiz/random';
import type { Schedule } from './schedule';

const DISTRACTOR_COUNT = 3;

type DistractorOptions = {
  target: Bird;
  birds: readonly Bird[];
  schedule: Schedule;
  newBirdIds: readonly string[];
  random: RandomSource;
};

/**
 * Takes one similar bird for each day of the target's streak and fills up with dissimilar birds.
 * Birds that the user has met come first; otherwise the only familiar name would be the answer.
 */
export function selectDistractors({
  target,
  birds,
  schedule,
  newBirdIds,
  random,
}: DistractorOptions): Bird[] {
  const otherBirds = birds.filter((bird) => bird.id !== target.id);
  const similarBirds = otherBirds.filter((bird) => areSimilarBirds(bird, target));
  const dissimilarBirds = otherBirds.filter(
    (bird) => bird.family !== target.family && !similarBirds.includes(bird),
  );
  const introducedBirds = dissimilarBirds.filter(
    (bird) => bird.id in schedule || newBirdIds.includes(bird.id),
  );
  const candidates = new Set([
    ...sampleItems(similarBirds, schedule[target.id]?.streak ?? 0, random),
    ...sampleItems(introducedBirds, DISTRACTOR_COUNT, random),
    ...sampleItems(dissimilarBirds, DISTRACTOR_COUNT, random),
    ...sampleItems(otherBirds, DISTRACTOR_COUNT, random),
  ]);
  return [...candidates].slice(0, DISTRACTOR_COUNT);
}
