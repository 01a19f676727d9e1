import { useMemo } from 'react';
import { useCatalog } from '@/context/CatalogContext';
import { listConfusionPairs, type ConfusionPair } from '@/practice/confusionPairs';
import { useProgress } from './useProgress';

/** Returns the pairs of which both birds are playable. */
export function useConfusionPairs(): ConfusionPair[] {
  const { birdsById } = useCatalog();
  const confusions = useProgress('confusions');
  return useMemo(
    () =>
      listConfusionPairs(confusions).filter(({ birdIds }) =>
        birdIds.every((birdId) => birdsById.has(birdId)),
      ),
    [confusions, birdsById],
  );
}
