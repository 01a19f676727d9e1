import { getNameKeys, splitWords } from './normalizeName';
import type { BirdFacts, Language } from './types';

type SearchKeys = { nameKeys: string[]; wordKeys: string[]; aliasKeys: string[] };

/** Ordered by rank, best first. */
const MATCHERS: ((keys: SearchKeys, queryKey: string) => boolean)[] = [
  ({ nameKeys }, queryKey) => nameKeys.some((key) => key.startsWith(queryKey)),
  ({ wordKeys }, queryKey) => wordKeys.some((key) => key.startsWith(queryKey)),
  ({ nameKeys }, queryKey) => nameKeys.some((key) => key.includes(queryKey)),
  ({ aliasKeys }, queryKey) => aliasKeys.some((key) => key.startsWith(queryKey)),
  ({ aliasKeys }, queryKey) => aliasKeys.some((key) => key.includes(queryKey)),
];

function createSearchKeys(bird: BirdFacts, language: Language): SearchKeys {
  const name = bird.names[language];
  const aliases = [...bird.aliases[language], bird.scientificName, ...bird.aliases.scientific];
  return {
    nameKeys: getNameKeys(name),
    wordKeys: [...splitWords(name).slice(1), bird.scientificName].flatMap(getNameKeys),
    aliasKeys: aliases.flatMap(getNameKeys),
  };
}

/** Returns a substring search. Results of equal rank keep the order of `sortedBirds`. */
export function createBirdSearch<T extends BirdFacts>(
  sortedBirds: readonly T[],
  language: Language,
): (query: string) => readonly T[] {
  let entries: { bird: T; keys: SearchKeys }[] | undefined;

  return (query) => {
    if (query.trim() === '') return sortedBirds;

    // Built on the first query, so that opening a screen normalizes no names.
    entries ??= sortedBirds.map((bird) => ({ bird, keys: createSearchKeys(bird, language) }));
    const queryKeys = getNameKeys(query).filter((key) => key !== '');
    const birdsByRank = MATCHERS.map((): T[] => []);
    for (const { bird, keys } of entries) {
      const rank = MATCHERS.findIndex((isMatch) => queryKeys.some((queryKey) => isMatch(keys, queryKey)));
      if (rank !== -1) birdsByRank[rank]?.push(bird);
    }
    return birdsByRank.flat();
  };
}
