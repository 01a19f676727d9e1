import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { spacing } from '@/theme';
import { Text, type TextVariant } from '../Text';

export function Mnemonic({ bird, variant = 'heading' }: { bird: Bird; variant?: TextVariant }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  return (
    <View accessible style={[styles.quote, { borderColor: colors.border }]}>
      <Text variant="captionStrong" color="textSecondary">
        {t('detail.mnemonic')}
      </Text>
      <Text variant={variant}>{bird.mnemonic[language]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { paddingLeft: spacing.md, borderLeftWidth: 4 } });
