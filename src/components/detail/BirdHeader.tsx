import { StyleSheet, View } from 'react-native';
import type { Bird, Recording } from '@/catalog/types';
import { useLayout } from '@/hooks/useLayout';
import { radii, spacing } from '@/theme';
import { BirdImage } from '../bird/BirdImage';
import { BirdNames } from '../bird/BirdName';
import { BirdPlayButton } from '../bird/BirdPlayButton';
import { ImageCredit } from '../bird/ImageCredit';
import { Row, RowContent } from '../Row';

const IMAGE_ASPECT_RATIO = 1.5;
const SIDE_IMAGE_MIN_PANE_WIDTH = 600;

type Props = { bird: Bird; recording: Recording; width: number };

export function BirdHeader({ bird, recording, width }: Props) {
  const { isLandscape, isShort, isLargeText } = useLayout();
  // A full-width image would push the player out of view.
  const hasSideImage = isLandscape || width >= SIDE_IMAGE_MIN_PANE_WIDTH;
  const aspectRatio = hasSideImage && isShort ? 1 : IMAGE_ASPECT_RATIO;
  const image = <BirdImage bird={bird} frameAspectRatio={aspectRatio} />;

  return (
    <>
      {!hasSideImage && <View style={{ aspectRatio }}>{image}</View>}
      <Row style={styles.row}>
        {hasSideImage && (
          <View style={[styles.sideImage, { aspectRatio, width: isShort ? 96 : '44%' }]}>{image}</View>
        )}
        <RowContent accessible>
          <BirdNames bird={bird} variant={isLargeText ? 'heading' : 'display'} />
          <ImageCredit bird={bird} />
        </RowContent>
        <BirdPlayButton recording={recording} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  sideImage: { borderRadius: radii.card, overflow: 'hidden' },
});
