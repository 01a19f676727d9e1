import { StackActions, useNavigation } from '@react-navigation/native';
import { getPlayRouteName } from '@/navigation/routes';
import type { SessionRequest } from '@/quiz/createSession';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useProgressDispatch } from './useProgress';

/** Returns a function that starts a session and opens its play screen. */
export function useStartSession(transition: 'push' | 'replace' = 'push'): (request: SessionRequest) => void {
  const navigation = useNavigation();
  const dispatch = useProgressDispatch();
  const runGuarded = useDoubleTapGuard();
  return (request) =>
    runGuarded(() => {
      dispatch({ type: 'startSession', request });
      navigation.dispatch(StackActions[transition](getPlayRouteName(request.mode), { isResumed: false }));
    });
}
