import { Image } from 'expo-image';
import { memo } from 'react';
import type { Bird } from '@/catalog/types';
import { useColors } from '@/context/ThemeContext';
import { useMediaSource } from '@/hooks/useMediaSource';
import { radii, sizes } from '@/theme';

type Props = { bird: Bird; size?: number };

export const BirdThumbnail = memo(function BirdThumbnail({ bird, size = sizes.thumbnail }: Props) {
  const colors = useColors();
  const getMediaSource = useMediaSource();
  return (
    <Image
      source={getMediaSource(bird.thumbnailFile)}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: radii.button, backgroundColor: colors.surfaceStrong }}
    />
  );
});
