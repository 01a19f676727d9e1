import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { QUIZ_PRESETS, type QuizSettings } from '@/quiz/settings';
import { radii, spacing } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { settings: QuizSettings; onChange: (changes: Partial<QuizSettings>) => void };

export function PresetCards({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isLargeText } = useLayout();
  return (
    <View style={styles.grid}>
      {QUIZ_PRESETS.map(({ id, simultaneous, choices }) => {
        const isSelected = settings.simultaneous === simultaneous && settings.choices === choices;
        const summary = t('setup.presetSummary', { count: simultaneous, choices });
        const colorStyle = isSelected
          ? { backgroundColor: colors.surfaceStrong, borderColor: colors.text }
          : { backgroundColor: colors.surface, borderColor: colors.surface };
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            label={`${t(`setup.preset.${id}`)}, ${summary}`}
            onPress={() => onChange({ simultaneous, choices })}
            style={[styles.card, isLargeText && styles.fullWidthCard, colorStyle]}
          >
            <Text variant="heading">{t(`setup.preset.${id}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  fullWidthCard: { flexBasis: '100%' },
});
