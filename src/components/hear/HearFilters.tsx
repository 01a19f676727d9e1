import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NO_FILTER, type BirdFilter } from '@/catalog/birdFilter';
import { getMonth } from '@/catalog/months';
import { HABITAT_TAGS } from '@/catalog/types';
import { useCatalog } from '@/context/CatalogContext';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/i18n/format';
import { spacing } from '@/theme';
import { Chip } from '../Chip';

type Props = { filter: BirdFilter; onChange: (filter: BirdFilter) => void };

export const HearFilters = memo(function HearFilters({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { birds } = useCatalog();
  const month = getMonth(useToday().todayStart);
  const habitatTags = HABITAT_TAGS.filter((tag) => birds.some((bird) => bird.habitatTags.includes(tag)));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip
        role="checkbox"
        label={t('hear.all')}
        isSelected={!filter.presentMonth && !filter.habitatTag}
        onPress={() => onChange(NO_FILTER)}
      />
      <Chip
        role="checkbox"
        label={t('hear.presentIn', { month: formatMonth(month, language) })}
        isSelected={filter.presentMonth !== null}
        onPress={() => onChange({ ...filter, presentMonth: filter.presentMonth ? null : month })}
      />
      {habitatTags.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={t(`habitat.${tag}`)}
          isSelected={filter.habitatTag === tag}
          onPress={() => onChange({ ...filter, habitatTag: filter.habitatTag === tag ? null : tag })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
