import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { matchesFilter, NO_FILTER, type BirdFilter } from '@/catalog/birdFilter';
import { getSectionLetter } from '@/catalog/collation';
import type { Bird, Language } from '@/catalog/types';
import { useCatalog } from '@/context/CatalogContext';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing } from '@/theme';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { HearFilters } from './HearFilters';
import { HearRow } from './HearRow';

const NO_CRITERIA = { query: '', filter: NO_FILTER };

type Props = {
  selectedBirdId: string | undefined;
  onSelect: (birdId: string) => void;
  onOpenDetail: (birdId: string) => void;
};

export const HearList = memo(function HearList({ selectedBirdId, onSelect, onOpenDetail }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { searchBirds } = useCatalog();
  const [{ query, filter }, setCriteria] = useState(NO_CRITERIA);

  const birds = useMemo(
    () => searchBirds(query).filter((bird) => matchesFilter(bird, filter)),
    [searchBirds, query, filter],
  );
  const isSearching = query.trim() !== '';
  const items = useMemo(
    () => (isSearching ? birds : insertSectionLetters(birds, language)),
    [birds, isSearching, language],
  );

  useAnnouncement(birds.length === 0 ? t('search.noResults') : null);

  const listRef = useRef<FlatList<Bird | string>>(null);
  const changeCriteria = useStableCallback((changes: Partial<typeof NO_CRITERIA>) => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setCriteria({ query, filter, ...changes });
  });
  const changeFilter = useStableCallback((nextFilter: BirdFilter) => changeCriteria({ filter: nextFilter }));

  return (
    <>
      <View style={styles.search}>
        <SearchField
          query={query}
          resultCount={birds.length}
          onChange={(text) => changeCriteria({ query: text })}
        />
      </View>
      <HearFilters filter={filter} onChange={changeFilter} />
      <List<Bird | string>
        ref={listRef}
        data={items}
        initialNumToRender={12}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="heading" color="primary" style={styles.letter}>
              {item}
            </Text>
          ) : (
            <HearRow
              bird={item}
              isSelected={item.id === selectedBirdId}
              onSelect={onSelect}
              onOpenDetail={onOpenDetail}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            message={t('search.noResults')}
            action={{ label: t('search.showAll'), onPress: () => changeCriteria(NO_CRITERIA) }}
          />
        }
      />
    </>
  );
});

function insertSectionLetters(birds: readonly Bird[], language: Language): (Bird | string)[] {
  const letters = birds.map((bird) => getSectionLetter(bird.names[language]));
  return birds.flatMap((bird, index) => {
    const letter = letters[index];
    return letter && letter !== letters[index - 1] ? [letter, bird] : [bird];
  });
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  letter: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
