import { useMemo } from 'react';
import { useServices } from '@/context/ServicesContext';
import { createNameIndex, type NameIndex } from '@/practice/nameIndex';

/** Indexes all birds, so that a typed name of a Pro bird is recognised in the Light edition too. */
export function useNameIndex(): NameIndex {
  const { bundledCatalog } = useServices();
  return useMemo(() => createNameIndex(bundledCatalog.birds), [bundledCatalog]);
}
