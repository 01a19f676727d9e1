import type { Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps } from 'react-native';
import { centeredContent, spacing } from '@/theme';

type Props<Item> = FlatListProps<Item> & {
  /** 'rows' run from edge to edge; 'cards' have margins and gaps. */
  variant?: 'rows' | 'cards';
  ref?: Ref<FlatList<Item>>;
};

/** The virtualized list of a `Screen` with the 'custom' layout. */
export function List<Item>({ variant = 'rows', ...listProps }: Props<Item>) {
  return (
    <FlatList
      windowSize={3}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, variant === 'cards' && styles.cards]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...centeredContent, flexGrow: 1 },
  cards: { gap: spacing.sm, padding: spacing.screen },
});
