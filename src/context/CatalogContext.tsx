import { useMemo, type ReactNode } from 'react';
import { listPlayableBirds } from '@/catalog/availability';
import { sortBirdsByName } from '@/catalog/collation';
import { createBirdSearch } from '@/catalog/search';
import type { Bird, BirdFacts } from '@/catalog/types';
import { useSetting } from '@/hooks/useSetting';
import { useStore } from '@/hooks/useStore';
import { createRequiredContext } from './createRequiredContext';
import { useLanguage } from './LanguageContext';
import { usePackManager } from './PackContext';
import { useServices } from './ServicesContext';

type Catalog = {
  /** The playable birds, sorted by their name in the current language. */
  birds: readonly Bird[];
  birdsById: ReadonlyMap<string, Bird>;
  searchBirds: (query: string) => readonly Bird[];
  /** Also names birds that are not playable. */
  getBirdName: (birdId: string) => string;
};

const [CatalogContext, useCatalog] = createRequiredContext<Catalog>('CatalogContext');
export { useCatalog };

export function CatalogProvider({ children }: { children: ReactNode }) {
  const { bundledCatalog } = useServices();
  const language = useLanguage();
  const installedPack = useStore(usePackManager().installedPack);
  const [proUnlocked] = useSetting('proUnlocked');

  const catalog = useMemo((): Catalog => {
    const birds = sortBirdsByName(listPlayableBirds(bundledCatalog, installedPack, proUnlocked), language);
    const factsById = indexById(bundledCatalog.birds);
    return {
      birds,
      birdsById: indexById(birds),
      searchBirds: createBirdSearch(birds, language),
      getBirdName: (birdId) => factsById.get(birdId)?.names[language] ?? birdId,
    };
  }, [bundledCatalog, installedPack, proUnlocked, language]);

  return <CatalogContext value={catalog}>{children}</CatalogContext>;
}

function indexById<Entry extends BirdFacts>(birds: Entry[]): Map<string, Entry> {
  return new Map(birds.map((bird) => [bird.id, bird]));
}
