import { useNavigation } from '@react-navigation/native';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import type { BirdList } from '@/practice/birdLists';
import type { QuizSettings } from '@/quiz/settings';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ListPicker } from '../lists/ListPicker';

type Props = {
  pool: QuizSettings['pool'];
  customPool: string[];
  list: BirdList | undefined;
  birdCount: number;
  onChange: (changes: Partial<QuizSettings>) => void;
};

export function PoolChips({ pool, customPool, list, birdCount, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { birds } = useCatalog();
  const isCustomPool = !list && pool !== 'all';
  const selectAllBirds = () => onChange({ pool: 'all', listId: null });

  function openPoolPicker() {
    onChange({ pool: customPool, listId: null });
    navigation.navigate('PoolPicker');
  }

  return (
    <ChipRow>
      <Chip
        label={t('setup.allBirds', { total: birds.length })}
        isSelected={pool === 'all'}
        onPress={selectAllBirds}
      />
      <ListPicker
        listId={list?.id ?? null}
        onChange={(listId) => (listId ? onChange({ listId }) : selectAllBirds())}
        renderTrigger={(openPicker) => (
          <Chip
            label={list ? `${list.name} · ${birdCount}` : t('setup.list')}
            isSelected={list !== undefined}
            onPress={openPicker}
          />
        )}
      />
      <Chip
        label={isCustomPool ? `${t('setup.customPool')} · ${birdCount}` : t('setup.choose')}
        isSelected={isCustomPool}
        onPress={openPoolPicker}
      />
    </ChipRow>
  );
}
