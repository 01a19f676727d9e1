import calculateEditDistance from 'damerau-levenshtein';
import { getNameKeys, splitWords } from '@/catalog/normalizeName';
import { LANGUAGES, type BirdFacts } from '@/catalog/types';

type NameSource = keyof BirdFacts['aliases'];
type MultiMap = Map<string, string[]>;

/** Every key is a result of `normalizeName`. */
export type NameIndex = {
  birdIdsByKey: MultiMap;
  /** Keyed by partial names such as "specht", "tit" and "mesange". */
  birdIdsByPartialKey: MultiMap;
  /** One edit leaves a half of a key intact, so only keys that share a half need an edit distance. */
  keysByLengthAndHalf: (MultiMap | undefined)[];
};

const MIN_COMPOUND_SUFFIX_LENGTH = 4;
/** A transposition spans two characters. */
const MAX_EDIT_WIDTH = 2;

function addValue(map: MultiMap, key: string, value: string): void {
  const values = map.get(key);
  if (!values) map.set(key, [value]);
  else if (!values.includes(value)) values.push(value);
}

/** The group noun ends a German or English name, often in a compound, and starts most other names. */
function getPartialNames(name: string, source: NameSource): string[] {
  const words = splitWords(name);
  const trailingWords = words.map((_, index) => words.slice(index).join('')).slice(1);
  if (source === 'fr' || source === 'scientific') {
    const leadingWords = words.map((_, index) => words.slice(0, index).join('')).slice(1);
    return [...trailingWords, ...leadingWords];
  }
  const lastWord = words.at(-1) ?? '';
  const suffixes = [...lastWord].map((_, index) => lastWord.slice(index + 1));
  return [...trailingWords, ...suffixes.filter((suffix) => suffix.length >= MIN_COMPOUND_SUFFIX_LENGTH)];
}

/** Omits the middle character of `keyLength`, so that a transposition cannot change both halves. */
function getHalves(key: string, keyLength: number): string[] {
  const halfLength = Math.floor((keyLength - 1) / 2);
  return [key.slice(0, halfLength), key.slice(key.length - halfLength)];
}

function addName(nameIndex: NameIndex, birdId: string, name: string, source: NameSource): void {
  for (const key of getNameKeys(name)) {
    addValue(nameIndex.birdIdsByKey, key, birdId);
    const keysByHalf = (nameIndex.keysByLengthAndHalf[key.length] ??= new Map<string, string[]>());
    for (const half of getHalves(key, key.length)) addValue(keysByHalf, half, key);
  }
  for (const partialKey of getPartialNames(name, source).flatMap(getNameKeys)) {
    addValue(nameIndex.birdIdsByPartialKey, partialKey, birdId);
  }
}

export function createNameIndex(birds: readonly BirdFacts[]): NameIndex {
  const nameIndex: NameIndex = {
    birdIdsByKey: new Map(),
    birdIdsByPartialKey: new Map(),
    keysByLengthAndHalf: [],
  };
  for (const bird of birds) {
    const names = { ...bird.names, scientific: bird.scientificName };
    for (const source of [...LANGUAGES, 'scientific'] as const) {
      for (const name of [names[source], ...bird.aliases[source]]) addName(nameIndex, bird.id, name, source);
    }
  }
  return nameIndex;
}

export function findExactBirdIds(key: string, nameIndex: NameIndex): readonly string[] {
  return nameIndex.birdIdsByKey.get(key) ?? [];
}

export function findPartialBirdIds(key: string, nameIndex: NameIndex): readonly string[] {
  return nameIndex.birdIdsByPartialKey.get(key) ?? [];
}

function isWithinOneEdit(left: string, right: string): boolean {
  // The edit distance takes quadratic time, so it runs only on the part between the common affixes.
  const minLength = Math.min(left.length, right.length);
  let prefixLength = 0;
  while (prefixLength < minLength && left[prefixLength] === right[prefixLength]) prefixLength += 1;
  const suffixLength = Math.max(0, minLength - prefixLength - MAX_EDIT_WIDTH);
  const trimAffixes = (key: string) => key.slice(prefixLength, key.length - suffixLength);
  return (
    left.endsWith(right.slice(right.length - suffixLength)) &&
    calculateEditDistance(trimAffixes(left), trimAffixes(right)).steps <= 1
  );
}

/** Returns the birds with a name within one insertion, deletion, substitution or transposition of `key`. */
export function findFuzzyBirdIds(key: string, nameIndex: NameIndex): readonly string[] {
  const birdIds: string[] = [];
  for (let keyLength = key.length - 1; keyLength <= key.length + 1; keyLength += 1) {
    const keysByHalf = nameIndex.keysByLengthAndHalf[keyLength];
    if (!keysByHalf) continue;
    for (const half of getHalves(key, keyLength)) {
      for (const candidateKey of keysByHalf.get(half) ?? []) {
        if (isWithinOneEdit(key, candidateKey)) birdIds.push(...findExactBirdIds(candidateKey, nameIndex));
      }
    }
  }
  return [...new Set(birdIds)];
}
