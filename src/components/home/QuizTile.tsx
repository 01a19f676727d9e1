import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { radii, spacing } from '@/theme';
import { Icon } from '../Icon';
import { Mascot } from '../Mascot';
import { RowContent } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function QuizTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isLargeText, isShort } = useLayout();
  return (
    <Touchable
      label={`${t('quiz.title')}, ${t('home.quizHint')}`}
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText && styles.largeTextTile,
        { backgroundColor: colors.primary, borderColor: colors.border },
      ]}
    >
      {!isLargeText && <Mascot size={isShort ? 72 : 92} />}
      <RowContent>
        <Text variant="display" color="onFill">
          {t('quiz.title')}
        </Text>
        <Text color="onFill">{t('home.quizHint')}</Text>
      </RowContent>
      <Icon name="play" size={18} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  largeTextTile: { paddingLeft: spacing.lg, borderRadius: radii.card },
});
