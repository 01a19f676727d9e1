import { StyleSheet } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { IconBadge } from './IconBadge';
import type { IconName } from './iconNames';
import { Row, RowContent } from './Row';
import { Text } from './Text';

type Props = { icon: IconName; title: string; text: string };

/** One point of an explanation. */
export function FeatureRow({ icon, title, text }: Props) {
  const { isLargeText } = useLayout();
  return (
    <Row accessible style={styles.row}>
      {!isLargeText && <IconBadge icon={icon} size={44} />}
      <RowContent>
        <Text variant="label">{title}</Text>
        <Text color="textSecondary">{text}</Text>
      </RowContent>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
