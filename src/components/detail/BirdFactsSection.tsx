import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { MonthStrip } from './MonthStrip';

export function BirdFactsSection({ bird }: { bird: Bird }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useLayout();
  const facts = [
    { label: t('detail.length'), value: t('detail.centimetres', { value: bird.lengthCm }), minWidth: 120 },
    {
      label: t('detail.wingspan'),
      value: t('detail.centimetres', { value: bird.wingspanCm }),
      minWidth: 120,
    },
    { label: t('detail.habitat'), value: bird.habitat[language], minWidth: 400 },
  ];
  return (
    <>
      <View style={styles.grid}>
        {facts.map(({ label, value, minWidth }) => (
          <Card key={label} accessible style={[styles.fact, { flexBasis: minWidth * fontScale }]}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </Card>
        ))}
      </View>
      <MonthStrip bird={bird} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexGrow: 1, flexShrink: 1, gap: 0, padding: spacing.md },
});
