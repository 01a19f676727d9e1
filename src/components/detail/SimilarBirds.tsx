import { useNavigation } from '@react-navigation/native';
import { areSimilarBirds } from '@/catalog/similarBirds';
import type { Bird } from '@/catalog/types';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { PlayableBirdCard } from '../bird/PlayableBirdCard';
import { Section } from '../Section';

export function SimilarBirds({ bird }: { bird: Bird }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { birds, getBirdName } = useCatalog();
  const similarBirds = birds.filter((other) => areSimilarBirds(bird, other));
  if (similarBirds.length === 0) return null;

  return (
    <Section title={t('detail.similarBirds')}>
      {similarBirds.map((other) => (
        <PlayableBirdCard
          key={other.id}
          bird={other}
          note={t('compare.title')}
          link={{
            label: t('compare.open', { name: getBirdName(other.id) }),
            onPress: () => navigation.navigate('Compare', { birdIds: [bird.id, other.id] }),
          }}
        />
      ))}
    </Section>
  );
}
