import { useMemo } from 'react';
import { MONTHS } from '@/catalog/months';
import { HABITAT_TAGS, type Bird } from '@/catalog/types';
import { HABITAT_ICONS, type IconName } from '@/components/iconNames';
import { useCatalog } from '@/context/CatalogContext';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { formatMonth } from '@/i18n/format';
import type { BirdList } from '@/practice/birdLists';
import { selectPoolBirds } from '@/quiz/settings';
import { useStore } from './useStore';

export const LIST_GROUPS = ['custom', 'habitat', 'month'] as const;

/** `shortName` is enough below the heading of the list's group. */
type NamedList = BirdList & { shortName?: string; icon?: IconName };

/** Returns the user's lists and the non-empty built-in lists by habitat and singing month. */
export function useBirdLists(): Record<(typeof LIST_GROUPS)[number], NamedList[]> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { birds } = useCatalog();
  const custom = useStore(useStorage().lists);

  return useMemo(() => {
    function createList(names: Omit<NamedList, 'birdIds'>, isIncluded: (bird: Bird) => boolean): NamedList[] {
      const birdIds = birds.filter(isIncluded).map((bird) => bird.id);
      return birdIds.length > 0 ? [{ ...names, birdIds }] : [];
    }
    return {
      custom,
      habitat: HABITAT_TAGS.flatMap((tag) =>
        createList({ id: `habitat:${tag}`, name: t(`habitat.${tag}`), icon: HABITAT_ICONS[tag] }, (bird) =>
          bird.habitatTags.includes(tag),
        ),
      ),
      month: MONTHS.flatMap((month) => {
        const shortName = formatMonth(month, language);
        const name = t('lists.singingIn', { month: shortName });
        return createList({ id: `month:${month}`, name, shortName, icon: 'calendar-alt' }, (bird) =>
          bird.singingMonths.includes(month),
        );
      }),
    };
  }, [birds, custom, language, t]);
}

/** Returns the list with `listId` and its playable birds. Without such a list, `birds` is all playable birds. */
export function useBirdList(listId: string | null): { list: BirdList | undefined; birds: readonly Bird[] } {
  const catalog = useCatalog();
  const lists = useBirdLists();
  return useMemo(() => {
    const list = Object.values(lists)
      .flat()
      .find(({ id }) => id === listId);
    return { list, birds: selectPoolBirds(catalog.birds, list?.birdIds ?? 'all') };
  }, [catalog.birds, lists, listId]);
}
