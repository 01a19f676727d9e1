import { resolveBirdIds } from '@/catalog/availability';
import { hyphenateName } from '@/catalog/hyphenateName';
import { ThumbnailRow } from '@/components/bird/ThumbnailRow';
import { EmptyState } from '@/components/EmptyState';
import { LinkRow } from '@/components/LinkRow';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useConfusionPairs } from '@/hooks/useConfusionPairs';
import type { ScreenProps } from '@/navigation/routes';

export function ConfusionPairsScreen({ navigation }: ScreenProps<'ConfusionPairs'>) {
  const { t } = useTranslation();
  const { birdsById, getBirdName } = useCatalog();
  const pairs = useConfusionPairs();

  return (
    <Screen title={t('confusions.title')} layout="custom">
      <List
        variant="cards"
        data={pairs}
        keyExtractor={({ birdIds }) => birdIds.join()}
        renderItem={({ item: { birdIds, count } }) => (
          <LinkRow
            title={hyphenateName(
              t('confusions.pair', { first: getBirdName(birdIds[0]), second: getBirdName(birdIds[1]) }),
            )}
            subtitle={t('confusions.count', { count })}
            decoration={<ThumbnailRow birds={resolveBirdIds(birdIds, birdsById)} />}
            onPress={() => navigation.navigate('Compare', { birdIds })}
          />
        )}
        ListHeaderComponent={
          pairs.length > 0 ? <Text color="textSecondary">{t('confusions.hint')}</Text> : null
        }
        ListEmptyComponent={
          <EmptyState
            message={t('confusions.empty')}
            action={{ label: t('statistics.startQuiz'), onPress: () => navigation.navigate('QuizSetup') }}
          />
        }
      />
    </Screen>
  );
}
