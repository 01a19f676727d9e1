import { StyleSheet, View } from 'react-native';
import type { Bird, Recording } from '@/catalog/types';
import { useLayout } from '@/hooks/useLayout';
import { sizes, spacing } from '@/theme';
import { Card } from '../Card';
import { RowContent } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BirdName, BirdNames } from './BirdName';
import { BirdPlayButton } from './BirdPlayButton';
import { BirdThumbnail } from './BirdThumbnail';

type Props = {
  bird: Bird;
  recording?: Recording;
  /** Replaces the scientific name. */
  note?: string;
  /** Makes the part beside the play button pressable. */
  link?: { label: string; onPress: () => void };
};

export function PlayableBirdCard({ bird, recording = bird.recordings[0], note, link }: Props) {
  const { isLargeText } = useLayout();
  const summary = (
    <>
      {!isLargeText && <BirdThumbnail bird={bird} />}
      <RowContent>
        {note ? <BirdName bird={bird} /> : <BirdNames bird={bird} />}
        {note && (
          <Text variant={link ? 'captionStrong' : 'caption'} color="textSecondary">
            {link ? `${note} ›` : note}
          </Text>
        )}
      </RowContent>
    </>
  );
  return (
    <Card style={styles.card}>
      {link ? (
        <Touchable {...link} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <BirdPlayButton recording={recording} size={sizes.touchTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingRight: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
