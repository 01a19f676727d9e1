import { StyleSheet, View } from 'react-native';
import { getMonth } from '@/catalog/months';
import { useCatalog } from '@/context/CatalogContext';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/i18n/format';
import { spacing } from '@/theme';
import { BirdImageCard } from '../bird/BirdImageCard';
import { Section } from '../Section';

/** The commonest birds that sing this month, for the free height of a tablet. */
export function SeasonBirds({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const month = getMonth(useToday().todayStart);
  const birds = useCatalog()
    .birds.filter((bird) => bird.singingMonths.includes(month))
    .sort((first, second) => first.learningOrder - second.learningOrder)
    .slice(0, 3 * rowCount);

  return (
    <Section title={t('lists.singingIn', { month: formatMonth(month, language) })}>
      <View style={styles.grid}>
        {birds.map((bird) => (
          <View key={bird.id} style={styles.cell}>
            <BirdImageCard bird={bird} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm, marginTop: 0 },
  cell: { width: '33.33%', padding: spacing.sm },
});
