import { normalizeName } from './normalizeName';
import type { BirdFacts, Language } from './types';

export function sortBirdsByName<T extends BirdFacts>(birds: readonly T[], language: Language): T[] {
  const collator = new Intl.Collator(language);
  return [...birds].sort((left, right) => collator.compare(left.names[language], right.names[language]));
}

/** Returns the uppercase base letter that `name` is listed under: "Étourneau" gives "E". */
export function getSectionLetter(name: string): string {
  return normalizeName(name).charAt(0).toUpperCase();
}
