import { normalizeName } from '@/catalog/normalizeName';
import { findExactBirdIds, findFuzzyBirdIds, findPartialBirdIds, type NameIndex } from './nameIndex';

type TypedAnswerMatch = {
  isCorrect: boolean;
  /** The target for a correct answer; otherwise the only bird that the text names, or null. */
  namedBirdId: string | null;
};

function findNamedBirdIds(key: string, nameIndex: NameIndex): readonly string[] {
  const exactBirdIds = findExactBirdIds(key, nameIndex);
  if (exactBirdIds.length > 0) return exactBirdIds;

  // A partial name of other birds is not a typo: "Crake" does not name the Crane.
  const partialBirdIds = findPartialBirdIds(key, nameIndex);
  return findFuzzyBirdIds(key, nameIndex).filter(
    (birdId) => partialBirdIds.length === 0 || partialBirdIds.includes(birdId),
  );
}

/** Accepts any indexed name of the target with at most one typo, unless `text` names another bird. */
export function matchTypedAnswer(text: string, targetBirdId: string, nameIndex: NameIndex): TypedAnswerMatch {
  const birdIds = findNamedBirdIds(normalizeName(text), nameIndex);
  if (birdIds.includes(targetBirdId)) return { isCorrect: true, namedBirdId: targetBirdId };
  return { isCorrect: false, namedBirdId: birdIds.length === 1 ? (birdIds[0] ?? null) : null };
}
