import { useDeferredValue, type ReactNode } from 'react';

/** Renders content that starts out of view after the screen's first frame. */
export function Deferred({ children }: { children: ReactNode }) {
  const isVisible = useDeferredValue(true, false);
  return isVisible && children;
}
