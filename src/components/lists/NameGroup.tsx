import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { spacing, type ColorName } from '@/theme';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Icon } from '../Icon';
import type { IconName } from '../iconNames';
import { Row } from '../Row';
import { Text } from '../Text';

const PAGE_SIZE = 100;

type Props = {
  icon: IconName;
  color?: ColorName;
  title: string;
  hint?: string;
  names: string[];
  initialCount?: number;
};

/** A counted group of names; nothing when it is empty. */
export function NameGroup({ icon, color = 'primary', title, hint, names, initialCount = PAGE_SIZE }: Props) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (names.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Row style={styles.card}>
        <Icon name={icon} color={color} />
        <Text role="heading" variant="label" style={styles.title}>{`${title} · ${names.length}`}</Text>
      </Row>
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <Text>{names.slice(0, visibleCount).join(' · ')}</Text>
      {names.length > visibleCount && (
        <ChipRow>
          <Chip
            role="button"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, title: { flex: 1 } });
