import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const PAGE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A swipe turns the page when it covers this fraction of the width, its momentum included. */
const SWIPE_THRESHOLD = 0.25;
const MOMENTUM_SEC = 0.15;
const ACTIVATION_DISTANCE = 10;

type Props = ViewProps & {
  /** Unbounded in both directions; the caller wraps it onto its items. */
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onTap: () => void;
  renderPage: (pageIndex: number) => ReactNode;
};

/** Mounts the current page and its two neighbours, and follows the finger on the UI thread. */
export function GalleryPager({ pageIndex, onPageChange, onTap, renderPage, ...viewProps }: Props) {
  const { width } = useWindowDimensions();
  const position = useSharedValue(pageIndex);
  useEffect(() => position.set(withTiming(pageIndex, PAGE_TIMING)), [position, pageIndex]);

  const pan = Gesture.Pan()
    .withTestId('galleryPan')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(pageIndex - translationX / width))
    .onEnd(({ translationX, velocityX }) => {
      const distance = (translationX + velocityX * MOMENTUM_SEC) / width;
      const nextPageIndex =
        Math.abs(distance) > SWIPE_THRESHOLD ? pageIndex - Math.sign(distance) : pageIndex;
      position.set(withTiming(nextPageIndex, PAGE_TIMING));
      scheduleOnRN(onPageChange, nextPageIndex);
    });
  const tap = Gesture.Tap()
    .withTestId('galleryTap')
    .onEnd(() => scheduleOnRN(onTap));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} style={styles.pager} {...viewProps}>
        {[pageIndex - 1, pageIndex, pageIndex + 1].map((index) => (
          <Page key={index} index={index} position={position} width={width}>
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

type PageProps = { index: number; position: SharedValue<number>; width: number; children: ReactNode };

function Page({ index, position, width, children }: PageProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.page, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-only' },
  page: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
