import { ScrollView, StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useSelectedRecording } from '@/hooks/useSelectedRecording';
import { spacing } from '@/theme';
import { Deferred } from '../Deferred';
import { BirdFactsSection } from './BirdFactsSection';
import { BirdHeader } from './BirdHeader';
import { BirdStatistics } from './BirdStatistics';
import { RecordingCard } from './RecordingCard';
import { SimilarBirds } from './SimilarBirds';
import { SongDescription } from './SongDescription';

export function InfoTab({ bird, width }: { bird: Bird; width: number }) {
  const { recording, playRecording } = useSelectedRecording(bird);
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <BirdHeader bird={bird} recording={recording} width={width} />
      <View style={styles.content}>
        <RecordingCard bird={bird} recording={recording} onSelect={playRecording} />
        <SongDescription bird={bird} />
        <Deferred>
          <BirdFactsSection bird={bird} />
          <SimilarBirds bird={bird} />
          <BirdStatistics birdId={bird.id} />
        </Deferred>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 840, alignSelf: 'center' },
  content: { gap: spacing.screen, padding: spacing.screen, paddingTop: 0 },
});
