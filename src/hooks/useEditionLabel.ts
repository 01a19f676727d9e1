import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useSetting } from './useSetting';

/** Returns the edition and its count of playable birds, such as "Light · 40 birds". */
export function useEditionLabel(): string {
  const { t } = useTranslation();
  const { birds } = useCatalog();
  const [proUnlocked] = useSetting('proUnlocked');
  return `${t(proUnlocked ? 'edition.pro' : 'edition.light')} · ${t('common.birdCount', { count: birds.length })}`;
}
