import { useEffect, useState, type ReactNode } from 'react';

/** Renders content that starts out of view after the screen's first frame. */
export function Deferred({ children }: { children: ReactNode }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsVisible(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isVisible && children;
}
