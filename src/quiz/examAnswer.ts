import type { NameIndex } from '@/practice/nameIndex';
import { matchTypedAnswer } from '@/practice/typedAnswer';
import type { QuizRound } from './session';

/** Returns the selection that `text` stands for: the target, another bird that it names, or none. */
export function selectTypedBirdIds(text: string, round: QuizRound, nameIndex: NameIndex): string[] {
  return round.targetBirdIds.flatMap((targetBirdId) => {
    const { isCorrect, namedBirdId } = matchTypedAnswer(text, targetBirdId, nameIndex);
    return isCorrect ? targetBirdId : (namedBirdId ?? []);
  });
}
