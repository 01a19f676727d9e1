import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useColors } from '@/context/ThemeContext';
import { radii } from '@/theme';
import { BirdThumbnail } from './BirdThumbnail';

const MAX_THUMBNAIL_COUNT = 3;
const OVERLAP = 12;

/** The first birds of a group as overlapping discs, for use on a card. */
export function ThumbnailStack({ birds }: { birds: readonly Bird[] }) {
  const colors = useColors();
  return (
    <View style={styles.stack}>
      {birds.slice(0, MAX_THUMBNAIL_COUNT).map((bird) => (
        <View key={bird.id} style={[styles.disc, { borderColor: colors.surface }]}>
          <BirdThumbnail bird={bird} size={46} borderRadius={radii.pill} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingRight: OVERLAP },
  disc: { marginRight: -OVERLAP, borderRadius: radii.pill, borderWidth: 2 },
});
