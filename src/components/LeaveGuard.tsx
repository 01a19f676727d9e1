import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useMixer } from '@/context/MixerContext';
import { ConfirmDialog, type ConfirmTexts } from './ConfirmDialog';

/** The header button, Android Back and the iOS swipe. Other actions are the app's own, after it has saved. */
const USER_ACTION_TYPES = ['GO_BACK', 'POP'];

type Props = ConfirmTexts & { isActive: boolean; onLeave?: () => void };

/** Asks for confirmation before the user leaves the screen. */
export function LeaveGuard({ isActive, onLeave, ...texts }: Props) {
  const navigation = useNavigation();
  const mixer = useMixer();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data: { action } }) => {
    Keyboard.dismiss();
    mixer.pauseAll();
    if (USER_ACTION_TYPES.includes(action.type)) setPendingAction(action);
    else navigation.dispatch(action);
  });

  if (!pendingAction) return null;
  const confirmLeave = () => {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
    onLeave?.();
  };
  return <ConfirmDialog {...texts} onConfirm={confirmLeave} onCancel={() => setPendingAction(null)} />;
}
