import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { message: string; isError?: boolean };

export function Notice({ message, isError = false }: Props) {
  const color = isError ? 'wrong' : 'textSecondary';
  return (
    <Row style={styles.notice}>
      <Icon name={isError ? 'exclamation-circle' : 'info-circle'} color={color} />
      <Text variant={isError ? 'captionStrong' : 'caption'} color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.sm }, message: { flex: 1 } });
