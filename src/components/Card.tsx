import { StyleSheet, View, type ViewProps } from 'react-native';
import { ThemeContext, useColors } from '@/context/ThemeContext';
import { darkColors, radii, spacing } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

/** A card that is dark in both schemes. */
export function HeroCard({ style, ...viewProps }: ViewProps) {
  return (
    <ThemeContext value={darkColors}>
      <Card style={[styles.hero, style]} {...viewProps} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  hero: { borderWidth: 2, borderColor: darkColors.border },
});
