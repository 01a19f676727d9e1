import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/context/ThemeContext';

const WIDTH = 300;
const HEIGHT = 56;
const BAR_COUNT = 33;
const RESTING_SCALE = 0.3;
const LAYER_DURATIONS_MS = [430, 610, 790];

/** The bars alternate between a few layers, so that three animations move them all. */
function createLayerPath(layerIndex: number): string {
  let path = '';
  for (let index = layerIndex; index < BAR_COUNT; index += LAYER_DURATIONS_MS.length) {
    const position = (index + 0.5) / BAR_COUNT;
    const barHeight = 0.9 * HEIGHT * Math.sin(Math.PI * position) * (0.7 + 0.3 * Math.cos(index));
    path += `M${position * WIDTH} ${(HEIGHT - barHeight) / 2}v${barHeight}`;
  }
  return path;
}

/** Decoration. It does not follow the sound, whose rhythm would reveal the bird. */
export const SoundWave = memo(function SoundWave({ isPlaying }: { isPlaying: boolean }) {
  return (
    <View aria-hidden style={styles.wave}>
      {LAYER_DURATIONS_MS.map((durationMs, index) => (
        <WaveLayer
          key={durationMs}
          path={createLayerPath(index)}
          durationMs={durationMs}
          isPlaying={isPlaying}
        />
      ))}
    </View>
  );
});

function WaveLayer({
  path,
  durationMs,
  isPlaying,
}: {
  path: string;
  durationMs: number;
  isPlaying: boolean;
}) {
  const colors = useColors();
  const scale = useSharedValue(RESTING_SCALE);
  useEffect(() => {
    scale.set(RESTING_SCALE);
    if (isPlaying) scale.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
  }, [scale, isPlaying, durationMs]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={path} stroke={colors.border} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ wave: { height: HEIGHT } });
