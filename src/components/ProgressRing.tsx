import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import type { ColorName } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: 'none' };
const FILL_DURATION_MS = 800;
const MAX_SIZE_SCALE = 1.6;

type Props = { fraction: number; size: number; label: string; color?: ColorName; children: ReactNode };

export function ProgressRing({ fraction, size, label, color = 'primary', children }: Props) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const diameter = size * Math.min(Math.max(1, fontScale), MAX_SIZE_SCALE);
  const filledFraction = useSharedValue(0);
  useEffect(
    () => filledFraction.set(withTiming(fraction, { duration: FILL_DURATION_MS })),
    [filledFraction, fraction],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg viewBox="0 0 100 100" width={diameter} height={diameter} style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceStrong} />
        {fraction > 0 && (
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
