import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { radii, type ColorName } from '@/theme';

type Props = { fraction: number; color?: ColorName; style?: StyleProp<ViewStyle> };

/** Hidden from screen readers: its caller shows the same value as text. */
export function ProgressBar({ fraction, color = 'primary', style }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceStrong }, style]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  bar: { height: '100%' },
});
