import { useCallback, useEffect } from 'react';
import type { BirdFacts } from '@/catalog/types';
import { useServices } from '@/context/ServicesContext';
import { createNameIndex, type NameIndex } from '@/practice/nameIndex';

/** After the screen has opened, and before a name can be typed. */
const BUILD_DELAY_MS = 500;

const nameIndexCache = new WeakMap<BirdFacts[], NameIndex>();

/** Returns a getter for the index of all birds, so that a Pro bird's name is recognised in the Light edition too. */
export function useNameIndex(): () => NameIndex {
  const { birds } = useServices().bundledCatalog;
  const getNameIndex = useCallback(() => {
    const nameIndex = nameIndexCache.get(birds) ?? createNameIndex(birds);
    nameIndexCache.set(birds, nameIndex);
    return nameIndex;
  }, [birds]);

  useEffect(() => {
    const timer = setTimeout(getNameIndex, BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [getNameIndex]);

  return getNameIndex;
}
