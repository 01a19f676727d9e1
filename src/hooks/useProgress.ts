import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useCatalog } from '@/context/CatalogContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { reduceProgress, type Progress, type ProgressAction } from '@/quiz/progress';
import { useStableCallback } from './useStableCallback';

const skipSubscription = () => () => {};

/** A covered screen catches up when it regains the focus, so that an answer does not re-render Home. */
export function useProgress<Key extends keyof Progress>(key: Key): Progress[Key] {
  const { progress } = useStorage();
  const subscribe = useIsFocused() ? progress.subscribe : skipSubscription;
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
