import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useMediaSource } from '@/hooks/useMediaSource';

const BLUR_RADIUS = 24;

/** Fills the space around a bird's image. The parent must clip it. */
export function BlurredImage({ bird }: { bird: Bird }) {
  const getMediaSource = useMediaSource();
  return (
    <Image
      source={getMediaSource(bird.thumbnailFile)}
      accessibilityLabel=""
      blurRadius={BLUR_RADIUS}
      style={styles.image}
    />
  );
}

// The negative inset moves the blur's translucent edge outside the parent.
const styles = StyleSheet.create({ image: { position: 'absolute', inset: -2 * BLUR_RADIUS } });
