import { normalizeName } from '@/catalog/normalizeName';
import { findExactBirdIds, findFuzzyBirdIds, findPartialBirdIds, type NameIndex } from './nameIndex';

/** A substring of a pasted list and its lookup key. */
export type Phrase = { text: string; key: string };

/** An exact match has one bird id. Any other match lists its candidates, possibly none. */
export type PhraseMatch = { phrase: Phrase; isExact: boolean; birdIds: readonly string[] };

const MAX_NAME_WORD_COUNT = 5;
const WORD_SEPARATOR = /[ -]/;

/** The key omits digits, which are numbering or counts. */
export function createPhrase(text: string): Phrase {
  return { text, key: normalizeName(text).replace(/\d+/g, '') };
}

/** A short name, such as "Robin" for "European Robin", denotes another species with another qualifier. */
export function isShortName({ phrase, birdIds }: PhraseMatch, nameIndex: NameIndex): boolean {
  return findPartialBirdIds(phrase.key, nameIndex).some((birdId) => birdIds.includes(birdId));
}

/** Returns one inexact match for `phrase` whose candidates are the birds of `matches`. */
export function mergeMatches(phrase: Phrase, matches: PhraseMatch[]): PhraseMatch {
  return { phrase, isExact: false, birdIds: [...new Set(matches.flatMap((match) => match.birdIds))] };
}

function joinPhrases(phrases: Phrase[]): Phrase {
  return { text: phrases.map(({ text }) => text).join(' '), key: phrases.map(({ key }) => key).join('') };
}

function matchName(phrase: Phrase, nameIndex: NameIndex): PhraseMatch {
  const exactBirdIds = findExactBirdIds(phrase.key, nameIndex);
  if (exactBirdIds.length > 0) return { phrase, isExact: exactBirdIds.length === 1, birdIds: exactBirdIds };

  const partialBirdIds = findPartialBirdIds(phrase.key, nameIndex);
  const birdIds = partialBirdIds.length > 0 ? partialBirdIds : findFuzzyBirdIds(phrase.key, nameIndex);
  return { phrase, isExact: false, birdIds };
}

/** Returns the word count of the longest name at the start of `words`, or 0. */
function countNameWords(words: Phrase[], nameIndex: NameIndex): number {
  let key = '';
  let wordCount = 0;
  words.forEach((word, index) => {
    key += word.key;
    if (nameIndex.birdIdsByKey.has(key)) wordCount = index + 1;
  });
  return wordCount;
}

/** Matches names that only spaces separate from other text, as in "Amsel Turdus merula". */
function matchEmbeddedNames(phrase: Phrase, nameIndex: NameIndex): PhraseMatch[] {
  const words = phrase.text
    .split(WORD_SEPARATOR)
    .map(createPhrase)
    .filter(({ key }) => key !== '');
  const matches: PhraseMatch[] = [];
  const otherWords: Phrase[] = [];
  let nameEndIndex = 0;
  words.forEach((word, index) => {
    if (index < nameEndIndex) return;
    nameEndIndex = index + countNameWords(words.slice(index, index + MAX_NAME_WORD_COUNT), nameIndex);
    if (nameEndIndex === index) otherWords.push(word);
    else matches.push(matchName(joinPhrases(words.slice(index, nameEndIndex)), nameIndex));
  });

  if (matches.length === 0) return [{ phrase, isExact: false, birdIds: [] }];

  // "American Robin" and "Magpie Robin" contain catalog names but are other species.
  if (otherWords[0] === words[0] || matches.every((match) => isShortName(match, nameIndex))) {
    return [mergeMatches(phrase, matches)];
  }
  if (otherWords.length === 0) return matches;

  // Trailing words may change the species ("Passer domesticus italiae"), unless a second name confirms it.
  const mergedMatch = mergeMatches(phrase, matches);
  const isConfirmed = matches.length > 1 && mergedMatch.birdIds.length === 1;
  return isConfirmed ? [...matches, matchName(joinPhrases(otherWords), nameIndex)] : [mergedMatch];
}

/** Matches a phrase that contains no separator other than spaces. */
export function matchPhrase(phrase: Phrase, nameIndex: NameIndex): PhraseMatch[] {
  const match = matchName(phrase, nameIndex);
  return match.birdIds.length === 0 && WORD_SEPARATOR.test(phrase.text)
    ? matchEmbeddedNames(phrase, nameIndex)
    : [match];
}
