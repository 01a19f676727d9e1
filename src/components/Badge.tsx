import { StyleSheet, View } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { radii, spacing } from '@/theme';
import { Text } from './Text';

type Props = { label: string; tone?: 'neutral' | 'correct' };

export function Badge({ label, tone = 'neutral' }: Props) {
  const colors = useColors();
  const isNeutral = tone === 'neutral';
  return (
    <View style={[styles.badge, { backgroundColor: isNeutral ? colors.surfaceStrong : colors.correct }]}>
      <Text variant="captionStrong" color={isNeutral ? 'text' : 'onFill'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
