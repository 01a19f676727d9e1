import { StyleSheet, View } from 'react-native';
import type { Bird, Recording } from '@/catalog/types';
import { sizes, spacing } from '@/theme';
import { Card } from '../Card';
import { Row, RowContent } from '../Row';
import type { TextVariant } from '../Text';
import { BirdImage } from './BirdImage';
import { BirdNames } from './BirdName';
import { BirdPlayButton } from './BirdPlayButton';
import { ImageCredit } from './ImageCredit';

const IMAGE_ASPECT_RATIO = 1.5;

type Props = { bird: Bird; recording?: Recording; nameVariant?: TextVariant };

export function BirdImageCard({ bird, recording = bird.recordings[0], nameVariant }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.image}>
        <BirdImage bird={bird} frameAspectRatio={IMAGE_ASPECT_RATIO} />
      </View>
      <Row style={styles.caption}>
        <RowContent accessible>
          <BirdNames bird={bird} variant={nameVariant} />
          <ImageCredit bird={bird} />
        </RowContent>
        <BirdPlayButton recording={recording} size={sizes.touchTarget} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  image: { aspectRatio: IMAGE_ASPECT_RATIO },
  caption: { padding: spacing.md },
});
