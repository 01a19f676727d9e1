import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { centeredContent, spacing } from '@/theme';

type Props = {
  first: ReactNode;
  second: ReactNode;
  gap?: number;
  /** Also uses two columns on an upright tablet. */
  isSplitInPortrait?: boolean;
  /** Centres the columns in the free height of a wide window. */
  isCentered?: boolean;
};

/** Two columns in landscape, if both have room at the current font size; otherwise one. */
export function Columns({
  first,
  second,
  gap = spacing.lg,
  isSplitInPortrait = false,
  isCentered = false,
}: Props) {
  const { hasColumnSpace, isLandscape, isWide } = useLayout();
  const isSideBySide = hasColumnSpace && (isLandscape || isSplitInPortrait);
  const stackStyle = [!isSplitInPortrait && styles.stack, { gap }];
  const columnStyle = [isSideBySide && styles.column, { gap }];
  return (
    <View style={[isSideBySide ? styles.row : stackStyle, isCentered && isWide && styles.centered]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  stack: centeredContent,
  centered: { marginVertical: 'auto' },
  column: { flex: 1 },
});
