import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 700;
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
    isShort: height < SHORT_MAX_HEIGHT,
    /** Text needs the full width, so rows stack and decoration gives way. */
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
