import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Bird, Recording } from '@/catalog/types';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { formatRecordingCredit } from '@/i18n/credits';
import { spacing } from '@/theme';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { Spectrogram } from './Spectrogram';

type Props = { bird: Bird; recording: Recording; onSelect: (recording: Recording) => void; maxHz?: number };

export function RecordingCard({ bird, recording, onSelect, maxHz = recording.spectrogramMaxHz }: Props) {
  const { t } = useTranslation();
  const mixer = useMixer();
  const [isLooping, setIsLooping] = useState(false);
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const playbackRate = isHalfSpeed ? 0.5 : 1;

  // The options apply whichever control starts this bird.
  useEffect(() => {
    const applyOptions = () => {
      if (mixer.soloRecording.getState()?.birdId === bird.id)
        mixer.configureSolo({ isLooping, playbackRate });
    };
    applyOptions();
    return mixer.soloRecording.subscribe(applyOptions);
  }, [mixer, bird.id, isLooping, playbackRate]);

  function formatRecordingName({ id, type }: Recording): string {
    const sameTypeIds = bird.recordings.filter((other) => other.type === type).map((other) => other.id);
    const typeName = t(`recordingType.${type}`);
    return sameTypeIds.length > 1 ? `${typeName} ${sameTypeIds.indexOf(id) + 1}` : typeName;
  }

  return (
    <Card style={styles.card}>
      <Spectrogram key={recording.id} recording={recording} playbackRate={playbackRate} maxHz={maxHz} />
      <View style={styles.controls}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.controls}>
          {bird.recordings.map((option) => (
            <Chip
              key={option.id}
              label={formatRecordingName(option)}
              isSelected={option.id === recording.id}
              onPress={() => onSelect(option)}
            />
          ))}
        </ScrollView>
        <Chip
          role="checkbox"
          icon="retweet"
          isIconOnly
          label={t('detail.loop')}
          isSelected={isLooping}
          onPress={() => setIsLooping(!isLooping)}
        />
        <Chip
          role="checkbox"
          label="½×"
          spokenLabel={t('detail.halfSpeed')}
          isSelected={isHalfSpeed}
          onPress={() => setIsHalfSpeed(!isHalfSpeed)}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {formatRecordingCredit(recording, t)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
