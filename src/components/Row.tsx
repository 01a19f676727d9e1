import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';

export function Row({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

/** The part of a `Row` that takes the remaining width. */
export function RowContent({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.content, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
