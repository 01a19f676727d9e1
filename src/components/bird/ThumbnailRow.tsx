import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { spacing } from '@/theme';
import { BirdThumbnail } from './BirdThumbnail';

const MAX_THUMBNAIL_COUNT = 3;

/** The first birds of a group side by side. */
export function ThumbnailRow({ birds }: { birds: readonly Bird[] }) {
  return (
    <View style={styles.row}>
      {birds.slice(0, MAX_THUMBNAIL_COUNT).map((bird) => (
        <BirdThumbnail key={bird.id} bird={bird} size={44} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});
