import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { getArticleUrl } from '@/catalog/wikipedia';
import { useLanguage } from '@/context/LanguageContext';
import { spacing } from '@/theme';
import { PlayableBirdCard } from '../bird/PlayableBirdCard';
import { Article } from './Article';

export function WikiTab({ bird }: { bird: Bird }) {
  const url = getArticleUrl(bird, useLanguage());
  // A visited tab stays mounted, and would request the article of each bird selected in the list beside it.
  const isFocused = useIsFocused();
  return (
    <>
      <View style={styles.header}>
        <PlayableBirdCard bird={bird} />
      </View>
      {isFocused && <Article key={url} url={url} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.sm } });
