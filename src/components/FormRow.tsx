import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import { Row } from './Row';
import { Text } from './Text';

const MIN_LABEL_WIDTH = 105;

/** A label beside a control. The control speaks the label itself, and wraps below it for large text. */
export function FormRow({ label, children }: { label: string; children: ReactNode }) {
  const colors = useColors();
  const { fontScale } = useLayout();
  return (
    <Row style={[styles.row, { borderColor: colors.surfaceStrong }]}>
      <Text aria-hidden variant="label" style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
  },
  label: { flexGrow: 1 },
});
