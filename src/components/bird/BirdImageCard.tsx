import { StyleSheet, View } from 'react-native';
import type { Bird, Recording } from '@/catalog/types';
import { useLayout } from '@/hooks/useLayout';
import { sizes, spacing } from '@/theme';
import { Card } from '../Card';
import { Row, RowContent } from '../Row';
import type { TextVariant } from '../Text';
import { BirdImage } from './BirdImage';
import { BirdNames } from './BirdName';
import { BirdPlayButton } from './BirdPlayButton';
import { ImageCredit } from './ImageCredit';

type Props = { bird: Bird; recording?: Recording; nameVariant?: TextVariant };

export function BirdImageCard({ bird, recording = bird.recordings[0], nameVariant }: Props) {
  const { isLandscape, isShort } = useLayout();
  // Flatter on a phone in landscape, where the name must stay in view.
  const aspectRatio = isLandscape && isShort ? 2.8 : 1.5;
  return (
    <Card style={styles.card}>
      <View style={{ aspectRatio }}>
        <BirdImage bird={bird} frameAspectRatio={aspectRatio} />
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
  caption: { padding: spacing.md },
});
