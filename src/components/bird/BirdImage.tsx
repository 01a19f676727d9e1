import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateImageCrop } from '@/catalog/imageCrop';
import type { Bird } from '@/catalog/types';
import { useMediaSource } from '@/hooks/useMediaSource';
import { BlurredImage } from './BlurredImage';

type Props = {
  bird: Bird;
  /** Width divided by height of the parent, which the image fills. */
  frameAspectRatio: number;
};

export const BirdImage = memo(function BirdImage({ bird, frameAspectRatio }: Props) {
  const getMediaSource = useMediaSource();
  const { width, height, left, top } = calculateImageCrop(bird, frameAspectRatio);
  return (
    <View style={styles.frame}>
      {(width < 100 || height < 100) && <BlurredImage bird={bird} />}
      <Image
        source={getMediaSource(bird.imageFile)}
        recyclingKey={bird.id}
        accessibilityLabel=""
        contentPosition={{ left: `${left}%`, top: `${top}%` }}
        style={{ width: `${width}%`, height: `${height}%` }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
