import type { BirdFacts, ComparisonTip } from './types';

/** Similarity is symmetric, although content may list it on one side only. */
export function areSimilarBirds(first: BirdFacts, second: BirdFacts): boolean {
  return first.similarBirdIds.includes(second.id) || second.similarBirdIds.includes(first.id);
}

export function findComparisonTip(
  tips: readonly ComparisonTip[],
  birdIds: readonly string[],
): ComparisonTip | undefined {
  return tips.find((tip) => tip.birdIds.every((birdId) => birdIds.includes(birdId)));
}
