import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useCatalog } from '@/context/CatalogContext';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useStableCallback } from '@/hooks/useStableCallback';
import { toggleBirdId } from '@/practice/birdLists';
import { radii, spacing } from '@/theme';
import { BirdNames } from '../bird/BirdName';
import { BirdThumbnail } from '../bird/BirdThumbnail';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { List } from '../List';
import { RowContent } from '../Row';
import { SearchField } from '../SearchField';
import { Touchable } from '../Touchable';

type Props = {
  /** Ids of birds that are not playable are not shown, and are kept. */
  birdIds: string[];
  onChange: (birdIds: string[]) => void;
  /** Scrolls with the list, above the search field. */
  header?: ReactNode;
};

export function BirdPicker({ birdIds, onChange, header }: Props) {
  const { t } = useTranslation();
  const { searchBirds } = useCatalog();
  const [query, setQuery] = useState('');
  const birds = useMemo(() => searchBirds(query), [searchBirds, query]);
  const toggleBird = useStableCallback((birdId: string) => onChange(toggleBirdId(birdIds, birdId)));

  function setAllChecked(isChecked: boolean) {
    const visibleIds = new Set(birds.map((bird) => bird.id));
    const otherIds = birdIds.filter((birdId) => !visibleIds.has(birdId));
    onChange(isChecked ? [...otherIds, ...visibleIds] : otherIds);
  }

  return (
    <List
      data={birds}
      keyExtractor={(bird) => bird.id}
      renderItem={({ item }) => (
        <CheckboxRow bird={item} isChecked={birdIds.includes(item.id)} onToggle={toggleBird} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField query={query} resultCount={birds.length} onChange={setQuery} />
          <ChipRow>
            <Chip role="button" label={t('picker.selectAll')} onPress={() => setAllChecked(true)} />
            <Chip role="button" label={t('picker.selectNone')} onPress={() => setAllChecked(false)} />
          </ChipRow>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          message={t('search.noResults')}
          action={{ label: t('search.showAll'), onPress: () => setQuery('') }}
        />
      }
    />
  );
}

type CheckboxRowProps = { bird: Bird; isChecked: boolean; onToggle: (birdId: string) => void };

const CheckboxRow = memo(function CheckboxRow({ bird, isChecked, onToggle }: CheckboxRowProps) {
  const language = useLanguage();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={bird.names[language]}
      onPress={() => onToggle(bird.id)}
      style={[styles.row, { borderColor: colors.surface }]}
    >
      <BirdThumbnail bird={bird} size={48} />
      <RowContent>
        <BirdNames bird={bird} />
      </RowContent>
      <View
        style={[
          styles.box,
          { borderColor: colors.primary },
          isChecked && { backgroundColor: colors.primary },
        ]}
      >
        {isChecked && <Icon name="check" size={14} color="onFill" />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 2,
  },
});
