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
const COLUMN_SEPARATOR = /[\t;|•·]|,(?! )/;
const ENTRY_SEPARATOR = /,| (?:und|and|et|&|\+) /i;
const ANNOTATION_SEPARATOR = /[,:=/()[\]–—]| - /;
const TEXT_FROM_FIRST_LETTER = /\p{L}.*/u;
/** A check mark such as "x", or a section letter. */
const SINGLE_LETTER = /^[a-z]$/;

/** Omits parts without a word, and rejoins a name that `separator` divides: "Tit, Great", "Parus;major". */
function splitPhrase(phrase: Phrase, separator: RegExp, nameIndex: NameIndex): Phrase[] {
  const parts: Phrase[] = [];
  for (const rawText of phrase.text.split(separator)) {
    const text = TEXT_FROM_FIRST_LETTER.exec(rawText)?.[0].trimEnd();
    if (text === undefined) continue;
    const part = text === phrase.text ? phrase : createPhrase(text);
    if (SINGLE_LETTER.test(part.key)) continue;

    const previous = parts.at(-1);
    if (previous && nameIndex.birdIdsByKey.has(previous.key + part.key)) {
      parts[parts.length - 1] = createPhrase(`${previous.text} ${text}`);
    } else if (previous && nameIndex.birdIdsByKey.has(part.key + previous.key)) {
      parts[parts.length - 1] = createPhrase(`${text} ${previous.text}`);
    } else {
      parts.push(part);
    }
  }
  return parts;
}

function matchEntry(entry: Phrase, nameIndex: NameIndex): PhraseMatch[] {
  if (!ANNOTATION_SEPARATOR.test(entry.text)) return matchPhrase(entry, nameIndex);

  const matches = splitPhrase(entry, ANNOTATION_SEPARATOR, nameIndex).flatMap((part) =>
    matchPhrase(part, nameIndex),
  );
  const exactMatches = matches.filter((match) => match.isExact);
  if (exactMatches.length === matches.length) return matches;
  if (exactMatches.length === 0) return [mergeMatches(entry, matches)];

  // The unmatched text may qualify a short name, as in "Robin (American)".
  const hasFullName = exactMatches.some((match) => !isShortName(match, nameIndex));
  return hasFullName ? matches : [mergeMatches(entry, matches)];
}

function matchColumn(column: Phrase, nameIndex: NameIndex): PhraseMatch[] {
  if (!ENTRY_SEPARATOR.test(column.text)) return matchEntry(column, nameIndex);

  const entries = splitPhrase(column, ENTRY_SEPARATOR, nameIndex);
  const matches = entries.flatMap((entry) => matchEntry(entry, nameIndex));
  const [first, second] = matches;
  // A partial name and unknown text around a single comma form one entry, as in "Swift, Alpine".
  const isInvertedName =
    entries.length === 2 &&
    column.text.includes(',') &&
    first !== undefined &&
    nameIndex.birdIdsByPartialKey.has(first.phrase.key) &&
    second?.birdIds.length === 0;
  return isInvertedName ? matchEntry(column, nameIndex) : matches;
}

/** Omits further names of a matched bird, so that "Amsel (Turdus merula)" is not a duplicate. */
function matchLine(line: string, nameIndex: NameIndex): PhraseMatch[] {
  const firstKeyByBirdId = new Map<string | undefined, string>();
  return splitPhrase(createPhrase(line), COLUMN_SEPARATOR, nameIndex)
    .flatMap((column) => matchColumn(column, nameIndex))
    .filter(({ phrase, isExact, birdIds: [birdId] }) => {
      if (!isExact) return true;
      if (!firstKeyByBirdId.has(birdId)) firstKeyByBirdId.set(birdId, phrase.key);
      return firstKeyByBirdId.get(birdId) === phrase.key;
    });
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
