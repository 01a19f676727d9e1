import { Image } from 'expo-image';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Recording } from '@/catalog/types';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useColors } from '@/context/ThemeContext';
import { useMediaSource } from '@/hooks/useMediaSource';
import { usePlayheadPosition } from '@/hooks/usePlayheadPosition';
import { radii, spacing } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const WIDTH_PER_SECOND = 90;
const HEIGHT = 124;
/** The view scrolls on when the playhead has crossed this fraction of it. */
const PAGE_FRACTION = 0.85;

type Props = {
  recording: Recording;
  playbackRate: number;
  /** Top of the frequency axis; at least the recording's own. */
  maxHz: number;
};

export function Spectrogram({ recording, playbackRate, maxHz }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const mixer = useMixer();
  const getMediaSource = useMediaSource();
  const positionSec = usePlayheadPosition(recording, playbackRate);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const pageWidth = useSharedValue(0);
  const pressedSec = useRef(0);
  const maxKhz = maxHz / 1000;

  useAnimatedReaction(
    () => (pageWidth.get() > 0 ? Math.floor((positionSec.get() * WIDTH_PER_SECOND) / pageWidth.get()) : 0),
    (pageIndex, previousPageIndex) => {
      if (pageIndex !== (previousPageIndex ?? 0))
        scrollTo(scrollViewRef, pageIndex * pageWidth.get(), 0, true);
    },
  );
  const playheadStyle = useAnimatedStyle(() => ({
    opacity: positionSec.get() > 0 ? 1 : 0,
    transform: [{ translateX: positionSec.get() * WIDTH_PER_SECOND }],
  }));

  function seekToPress() {
    if (mixer.soloRecording.getState()?.id === recording.id) mixer.seekSolo(pressedSec.current);
    else mixer.playSolo(recording, pressedSec.current);
  }

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.scale}>
        {[maxKhz, maxKhz / 2, t('detail.kilohertz')].map((tick) => (
          <Text key={tick} variant="caption" color="textSecondary">
            {tick}
          </Text>
        ))}
      </View>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        onLayout={(event) => pageWidth.set(event.nativeEvent.layout.width * PAGE_FRACTION)}
        style={[styles.viewport, { backgroundColor: colors.background }]}
      >
        <Touchable
          label={t('detail.spectrogram', { seconds: Math.round(recording.durationSec) })}
          // A keyboard press has no location.
          onPressIn={(event) => (pressedSec.current = (event.nativeEvent.locationX || 0) / WIDTH_PER_SECOND)}
          onPress={seekToPress}
          // VoiceOver would otherwise simulate a tap in the middle of the recording.
          onAccessibilityTap={() => mixer.playSolo(recording)}
          style={[styles.plot, { width: recording.durationSec * WIDTH_PER_SECOND }]}
        >
          {[1, 2, 3].map((quarter) => (
            <View
              key={quarter}
              style={[styles.gridLine, { top: (quarter * HEIGHT) / 4, backgroundColor: colors.surface }]}
            />
          ))}
          <Image
            source={getMediaSource(recording.spectrogramFile)}
            accessibilityLabel=""
            contentFit="fill"
            tintColor={colors.text}
            style={[styles.image, { height: (HEIGHT * recording.spectrogramMaxHz) / maxHz }]}
          />
          <Animated.View style={[styles.playhead, { backgroundColor: colors.warning }, playheadStyle]} />
        </Touchable>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.sm },
  scale: { alignItems: 'flex-end', justifyContent: 'space-between', marginVertical: -spacing.xs },
  viewport: { borderRadius: radii.chip },
  // With 'box-only', locationX is relative to the plot and not to the child under the finger.
  plot: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'box-only' },
  image: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  playhead: { width: 2, height: HEIGHT },
});
