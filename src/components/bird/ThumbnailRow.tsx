import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { spacing } from '@/theme';
import { BirdThumbnail } from './BirdThumbnail';

const MAX_THUMBNAIL_COUNT = 3;

/** The first birds of a group side by side. */
export function ThumbnailRow({ birds, size = 44 }: { birds: readonly Bird[]; size?: number }) {
  return (
    <View style={styles.row}>
      {birds.slice(0, MAX_THUMBNAIL_COUNT).map((bird) => (
        <BirdThumbnail key={bird.id} bird={bird} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});
