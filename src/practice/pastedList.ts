import type { NameIndex } from './nameIndex';
import { extractLines } from './pastedLines';
import {
  createPhrase,
  isShortName,
  matchPhrase,
  mergeMatches,
  type Phrase,
  type PhraseMatch,
} from './phraseMatch';

export const MAX_PASTED_LENGTH = 100_000;

type PastedListResult =
  | { status: 'tooLong' }
  | {
      status: 'parsed';
      birdIds: string[];
      duplicateCount: number;
      ambiguousEntries: { text: string; candidateBirdIds: string[] }[];
      unknownEntries: string[];
    };

// A line consists of columns, a column of entries, and an entry of a name and its annotations.
const COLUMN_SEPARATOR = /[\t;:|•·]|,(?! )/;
const ENTRY_SEPARATOR = /,| (?:und|and|et|&|\+) /i;
const ANNOTATION_SEPARATOR = /[,=/()[\]–—]| - /;
const TEXT_FROM_FIRST_LETTER = /\(?\p{L}.*/u;
/** A check mark such as "x", or a section letter. */
const SINGLE_LETTER = /^[a-z]$/;

/** Returns the name that a separator divides into `first` and `second`: "Tit, Great", "Parus;major". */
function joinNameParts(first: Phrase, second: Phrase, { birdIdsByKey }: NameIndex): Phrase | undefined {
  if (birdIdsByKey.has(second.key)) return undefined;
  const key = [first.key + second.key, second.key + first.key].find((joinedKey) =>
    birdIdsByKey.has(joinedKey),
  );
  return key === undefined ? undefined : { text: `${first.text} ${second.text}`, key };
}

/** Splits `text` at `separator` except within a name, and omits parts without a word. */
function splitPhrases(text: string, separator: RegExp, nameIndex: NameIndex): Phrase[] {
  const phrases: Phrase[] = [];
  for (const part of text.split(separator)) {
    const trimmedPart = TEXT_FROM_FIRST_LETTER.exec(part)?.[0].trimEnd();
    if (trimmedPart === undefined) continue;
    const phrase = createPhrase(trimmedPart);
    if (SINGLE_LETTER.test(phrase.key)) continue;

    const previousPhrase = phrases.at(-1);
    const joinedPhrase = previousPhrase && joinNameParts(previousPhrase, phrase, nameIndex);
    if (joinedPhrase) phrases.pop();
    phrases.push(joinedPhrase ?? phrase);
  }
  return phrases;
}

function matchEntry(entry: Phrase, nameIndex: NameIndex): PhraseMatch[] {
  if (!ANNOTATION_SEPARATOR.test(entry.text)) return matchPhrase(entry, nameIndex);

  const matches = splitPhrases(entry.text, ANNOTATION_SEPARATOR, nameIndex).flatMap((part) =>
    matchPhrase(part, nameIndex),
  );
  const exactMatches = matches.filter((match) => match.isExact);
  if (exactMatches.length === matches.length) return matches;
  if (exactMatches.length === 0) return [mergeMatches(entry, matches)];

  // The unmatched text may qualify a short name, as in "Robin (American)".
  const hasFullName = exactMatches.some((match) => !isShortName(match, nameIndex));
  return hasFullName ? matches : [mergeMatches(entry, matches)];
}

/** Detects a group noun followed by text that is no name, as in "Swift, Alpine". */
function isInvertedName([noun, qualifier]: PhraseMatch[], { birdIdsByPartialKey }: NameIndex): boolean {
  if (!noun || !qualifier || qualifier.isExact) return false;
  return birdIdsByPartialKey.has(noun.phrase.key) && !birdIdsByPartialKey.has(qualifier.phrase.key);
}

function matchColumn(column: Phrase, nameIndex: NameIndex): PhraseMatch[] {
  if (!ENTRY_SEPARATOR.test(column.text)) return matchEntry(column, nameIndex);

  const entries = splitPhrases(column.text, ENTRY_SEPARATOR, nameIndex);
  const matches = entries.flatMap((entry) => matchEntry(entry, nameIndex));
  const hasSingleComma = entries.length === 2 && column.text.includes(',');
  return hasSingleComma && isInvertedName(matches, nameIndex) ? matchEntry(column, nameIndex) : matches;
}

/** Omits further names of a matched bird, so that "Amsel (Turdus merula)" is not a duplicate. */
function matchLine(line: string, nameIndex: NameIndex): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  let lastExactMatch: PhraseMatch | undefined;
  for (const column of splitPhrases(line, COLUMN_SEPARATOR, nameIndex)) {
    for (const match of matchColumn(column, nameIndex)) {
      const isSameBird = match.isExact && match.birdIds[0] === lastExactMatch?.birdIds[0];
      if (isSameBird && match.phrase.key !== lastExactMatch?.phrase.key) continue;
      if (match.isExact) lastExactMatch = match;
      matches.push(match);
    }
  }
  return matches;
}

/** Only exact names yield `birdIds`. Any other text is returned once, as an ambiguous or unknown entry. */
export function parsePastedList(text: string, nameIndex: NameIndex): PastedListResult {
  if (text.length > MAX_PASTED_LENGTH) return { status: 'tooLong' };

  const matches = extractLines(text).flatMap((line) => matchLine(line, nameIndex));
  const matchedBirdIds: string[] = [];
  const candidatesByText = new Map<string, string[]>();
  const unknownEntries = new Set<string>();
  for (const { phrase, isExact, birdIds } of matches) {
    if (isExact) matchedBirdIds.push(...birdIds);
    else if (birdIds.length > 0) candidatesByText.set(phrase.text, [...birdIds]);
    else unknownEntries.add(phrase.text);
  }

  const birdIds = [...new Set(matchedBirdIds)];
  return {
    status: 'parsed',
    birdIds,
    duplicateCount: matchedBirdIds.length - birdIds.length,
    ambiguousEntries: [...candidatesByText].map(([entryText, candidateBirdIds]) => ({
      text: entryText,
      candidateBirdIds,
    })),
    unknownEntries: [...unknownEntries],
  };
}
