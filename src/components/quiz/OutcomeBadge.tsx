import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import type { AnswerOutcome } from '@/quiz/scoring';
import { radii, spacing } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const OUTCOME_ICONS = { correct: 'check', wrong: 'times', missed: 'exclamation' } as const;

type Props = { outcome: AnswerOutcome; isOnImage: boolean };

export function OutcomeBadge({ outcome, isOnImage }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isOnImage || outcome === 'missed' ? 'text' : 'onFill';
  return (
    <View style={[styles.badge, isOnImage && [styles.onImage, { backgroundColor: colors.background }]]}>
      <Icon name={OUTCOME_ICONS[outcome]} size={12} color={color} />
      <Text variant={isOnImage ? 'captionStrong' : 'caption'} color={color}>
        {t(`outcome.${outcome}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  onImage: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
