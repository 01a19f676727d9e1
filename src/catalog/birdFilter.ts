import type { BirdFacts, HabitatTag } from './types';

export type BirdFilter = { presentMonth: number | null; habitatTag: HabitatTag | null };

export const NO_FILTER: BirdFilter = { presentMonth: null, habitatTag: null };

export function matchesFilter(bird: BirdFacts, { presentMonth, habitatTag }: BirdFilter): boolean {
  if (presentMonth && !bird.presentMonths.includes(presentMonth)) return false;
  return !habitatTag || bird.habitatTags.includes(habitatTag);
}
