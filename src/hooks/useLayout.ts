import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 700;
const MIN_COLUMN_WIDTH = 330;
const NARROW_MAX_WIDTH = 370;
const SHORT_MAX_HEIGHT = 600;
const LARGE_FONT_SCALE = 1.4;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    width,
    height,
    fontScale,
    isLandscape,
    /** There is room for two panes. */
    isWide: isLandscape || width >= TABLET_MIN_WIDTH,
    hasColumnSpace: width >= 2 * MIN_COLUMN_WIDTH * Math.max(1, fontScale),
    isTablet: width >= TABLET_MIN_WIDTH && height >= SHORT_MAX_HEIGHT,
    isNarrow: width < NARROW_MAX_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
    /** Text needs the full width, so rows stack and decoration is omitted. */
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
