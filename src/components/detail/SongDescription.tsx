import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useLanguage } from '@/context/LanguageContext';
import { spacing } from '@/theme';
import { Mnemonic } from '../bird/Mnemonic';
import { Text } from '../Text';

export function SongDescription({ bird }: { bird: Bird }) {
  const language = useLanguage();
  return (
    <View style={styles.container}>
      <Mnemonic bird={bird} />
      <Text>{bird.songDescription[language]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
