import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

const MIN_COLUMN_WIDTH = 340;

type Props = { first: ReactNode; second: ReactNode; gap?: number };

/** Two columns where both have room at the current font size; otherwise one. */
export function Columns({ first, second, gap = spacing.lg }: Props) {
  const { width, fontScale } = useLayout();
  const isSideBySide = width >= 2 * MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  const columnStyle = [isSideBySide && styles.column, { gap }];
  return (
    <View style={isSideBySide ? styles.row : { gap }}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
