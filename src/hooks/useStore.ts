import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '@/state/Store';

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Re-renders only when the selected value changes. `select` must not create an object. */
export function useStoreSelector<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
