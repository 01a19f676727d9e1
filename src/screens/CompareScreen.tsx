import { StyleSheet } from 'react-native';
import { resolveBirdIds } from '@/catalog/availability';
import { findComparisonTip } from '@/catalog/similarBirds';
import type { Bird } from '@/catalog/types';
import { BirdImageCard } from '@/components/bird/BirdImageCard';
import { PlayableBirdCard } from '@/components/bird/PlayableBirdCard';
import { Card, HeroCard } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { RecordingCard } from '@/components/detail/RecordingCard';
import { SongDescription } from '@/components/detail/SongDescription';
import { StartSessionButton } from '@/components/quiz/StartSessionButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCatalog } from '@/context/CatalogContext';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useLayout } from '@/hooks/useLayout';
import { useSelectedRecording } from '@/hooks/useSelectedRecording';
import type { ScreenProps } from '@/navigation/routes';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { birdIds, isInSession = false } = route.params;
  const comparison = findComparisonTip(useServices().bundledCatalog.comparisonTips, birdIds);
  const birds = resolveBirdIds(birdIds, useCatalog().birdsById);
  // One frequency axis makes the pitches comparable.
  const maxHz = Math.max(
    ...birds.flatMap((bird) => bird.recordings).map(({ spectrogramMaxHz }) => spectrogramMaxHz),
  );
  const [first, second] = birds.map((bird) => (
    <ComparedBird key={bird.id} bird={bird} maxHz={maxHz} hasDescription={!comparison} />
  ));

  return (
    <Screen
      title={t('compare.title')}
      layout="wide"
      footer={
        !isInSession && (
          <StartSessionButton
            label={t('compare.drill')}
            request={{ mode: 'pairDrill', poolBirdIds: birdIds }}
          />
        )
      }
    >
      <HeroCard>
        <Section title={t('compare.tipTitle')}>
          <Text>{comparison?.tip[language] ?? t('compare.generalTip')}</Text>
        </Section>
      </HeroCard>
      <Columns isSplitInPortrait first={first} second={second} />
    </Screen>
  );
}

function ComparedBird({
  bird,
  maxHz,
  hasDescription,
}: {
  bird: Bird;
  maxHz: number;
  hasDescription: boolean;
}) {
  const { isTablet, hasColumnSpace } = useLayout();
  const { recording, playRecording } = useSelectedRecording(bird);
  return (
    <>
      <Card style={styles.card}>
        {isTablet && hasColumnSpace ? (
          <BirdImageCard bird={bird} recording={recording} />
        ) : (
          <PlayableBirdCard bird={bird} recording={recording} />
        )}
        <RecordingCard bird={bird} recording={recording} maxHz={maxHz} onSelect={playRecording} />
      </Card>
      {(hasDescription || isTablet) && <SongDescription bird={bird} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 0 } });
