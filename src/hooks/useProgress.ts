import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useCatalog } from '@/context/CatalogContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { reduceProgress, type Progress, type ProgressAction } from '@/quiz/progress';
import { useStableCallback } from './useStableCallback';

/** Re-renders only while the screen is focused, so that an answer does not re-render Home beneath the quiz. */
export function useProgress<Key extends keyof Progress>(key: Key): Progress[Key] {
  const { progress } = useStorage();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation.addListener('focus', listener);
      const unsubscribe = progress.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, progress],
  );
  return useSyncExternalStore(subscribe, () => progress.getState()[key]);
}

export function useProgressDispatch(): (action: ProgressAction) => void {
  const { progress } = useStorage();
  const { birdsById } = useCatalog();
  const { getNow, random } = useServices();
  return useStableCallback((action) =>
    progress.update((current) => reduceProgress(current, action, { birdsById, random, now: getNow() })),
  );
}
