import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getCurrentRound, type QuizRound, type QuizSession } from '@/quiz/session';
import { useProgress } from './useProgress';

export type ActiveRound = { session: QuizSession; round: QuizRound };

/** Returns the round to show. Opens the result when the session has finished without feedback to show. */
export function useActiveRound(): ActiveRound | null {
  const navigation = useNavigation();
  const session = useProgress('session');
  const round = session && getCurrentRound(session);
  const isResultDue = session?.state === 'finished' && (!round || session.mode === 'exam');

  useEffect(() => {
    if (isResultDue) navigation.dispatch(StackActions.replace('QuizResult'));
  }, [isResultDue, navigation]);

  return session && round ? { session, round } : null;
}
