import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useProgressDispatch } from '@/hooks/useProgress';
import { getPlayRouteName } from '@/navigation/routes';
import type { SessionRequest } from '@/quiz/createSession';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  request: SessionRequest;
  /** Leaving the session then skips the current screen. */
  shouldReplaceScreen?: boolean;
};

/** Starts a session and opens its play screen. Asks first if a session could still be resumed. */
export function StartSessionButton({ request, shouldReplaceScreen = false, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { progress } = useStorage();
  const dispatch = useProgressDispatch();
  const runGuarded = useDoubleTapGuard();
  const [runningMode, setRunningMode] = useState<SessionRequest['mode'] | null>(null);

  function startSession() {
    const routeName = getPlayRouteName(request.mode);
    setRunningMode(null);
    dispatch({ type: 'startSession', request });
    if (shouldReplaceScreen) navigation.dispatch(StackActions.replace(routeName, { isResumed: false }));
    else navigation.navigate(routeName, { isResumed: false });
  }

  function requestSession() {
    const { session } = progress.getState();
    if (session?.state === 'running') setRunningMode(session.mode);
    else startSession();
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => runGuarded(requestSession)} />
      {runningMode && (
        <ConfirmDialog
          title={t(`resume.title.${runningMode}`)}
          message={t('resume.replaceMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={startSession}
          onCancel={() => setRunningMode(null)}
        />
      )}
    </>
  );
}
