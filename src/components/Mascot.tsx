import { Image } from 'expo-image';
import { radii } from '@/theme';
import mascotImage from '../../assets/mascot.webp';

export function Mascot({ size }: { size: number }) {
  return (
    <Image
      source={mascotImage}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: radii.pill }}
    />
  );
}
