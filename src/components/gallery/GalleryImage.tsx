import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { useMediaSource } from '@/hooks/useMediaSource';
import { BlurredImage } from '../bird/BlurredImage';

export const GalleryImage = memo(function GalleryImage({ bird }: { bird: Bird }) {
  const colors = useColors();
  const { isLandscape } = useLayout();
  const getMediaSource = useMediaSource();
  // An illustration has its whole bird in the central square, which is larger on an upright screen.
  const isSquare = bird.imageOrigin === 'illustration' && !isLandscape;
  return (
    <View style={[styles.page, !isLandscape && styles.portraitPage]}>
      <BlurredImage bird={bird} />
      <View style={[styles.shade, { backgroundColor: colors.background }]} />
      <Image
        source={getMediaSource(bird.imageFile)}
        accessibilityLabel=""
        contentFit={isSquare ? 'cover' : 'contain'}
        style={isSquare ? styles.squareImage : styles.wholeImage}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  // Centres the image between the header and the taller caption.
  portraitPage: { paddingBottom: 130 },
  shade: { position: 'absolute', inset: 0, opacity: 0.55 },
  squareImage: { width: '100%', aspectRatio: 1 },
  wholeImage: { flex: 1 },
});
