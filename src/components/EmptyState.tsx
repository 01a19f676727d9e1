import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import { Button } from './Button';
import { Mascot } from './Mascot';
import { Text } from './Text';

const MAX_WIDTH = 460;

type Props = {
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Leaves room for an open keyboard. */
  isCompact?: boolean;
};

export function EmptyState({ title, message, action, isCompact = false }: Props) {
  const { isShort, isLandscape, isLargeText, fontScale } = useLayout();
  const isRow = isShort && isLandscape;
  return (
    <View style={[styles.container, isRow && styles.row, { maxWidth: MAX_WIDTH * fontScale }]}>
      {!(isShort && isLargeText) && <Mascot size={isShort || isCompact ? 104 : 200} />}
      <View style={[styles.content, isRow ? styles.rowContent : styles.columnContent]}>
        {title && (
          <Text role="heading" aria-level={1} variant="title" isCentered>
            {title}
          </Text>
        )}
        <Text isCentered>{message}</Text>
        {action && (
          <View style={styles.action}>
            <Button {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  row: { flexDirection: 'row' },
  content: { gap: spacing.lg },
  rowContent: { flex: 1 },
  columnContent: { alignSelf: 'stretch' },
  action: { minWidth: 170, maxWidth: '100%', alignSelf: 'center' },
});
