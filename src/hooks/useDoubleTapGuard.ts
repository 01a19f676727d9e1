import { useRef } from 'react';

const DOUBLE_TAP_MS = 350;

export type DoubleTapGuard = (action: () => void) => void;

/** For a button that another replaces in the same position: the second tap of a double tap is ignored. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const isLocked = useRef(false);
  return (action) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setTimeout(() => (isLocked.current = false), DOUBLE_TAP_MS);
    action();
  };
}
