import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import { Button } from './Button';
import { Mascot } from './Mascot';
import { Text } from './Text';

type Props = {
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Leaves room for an open keyboard. */
  isCompact?: boolean;
};

export function EmptyState({ title, message, action, isCompact = false }: Props) {
  const { isShort } = useLayout();
  return (
    <View style={styles.container}>
      <Mascot size={isShort || isCompact ? 104 : 200} />
      {title && (
        <Text role="heading" variant="title" isCentered>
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
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  action: { minWidth: 170, maxWidth: '100%' },
});
