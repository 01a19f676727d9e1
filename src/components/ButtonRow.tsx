import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

const MIN_BUTTON_WIDTH = 110;

/** Lays out buttons in equal widths, and stacks them where their text would not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useLayout();
  const cellStyle = [styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
