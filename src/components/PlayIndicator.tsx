import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useColors } from '@/context/ThemeContext';
import { radii } from '@/theme';
import { IconBadge } from './IconBadge';

const PULSE_DURATION_MS = 1200;

type Props = { isPlaying: boolean; size: number; playingIcon?: 'stop' | 'pause' };

/** The disc of a play control. It is not pressable, so that it can sit inside a pressable row. */
export const PlayIndicator = memo(function PlayIndicator({ isPlaying, size, playingIcon = 'stop' }: Props) {
  return (
    <View>
      {isPlaying && <PulseRing />}
      <IconBadge icon={isPlaying ? playingIcon : 'play'} size={size} fill="primary" color="onFill" />
    </View>
  );
});

function PulseRing() {
  const colors = useColors();
  const phase = useSharedValue(0);
  useEffect(() => phase.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1)), [phase]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - phase.get()),
    transform: [{ scale: 1 + 0.4 * phase.get() }],
  }));
  return <Animated.View style={[styles.ring, { backgroundColor: colors.primary }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderRadius: radii.pill, pointerEvents: 'none' },
});
