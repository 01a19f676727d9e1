import { Dimensions } from 'react-native';
import { lightColors, maxFontScales, typography } from '@/theme';

/** Imitates the system font size, which react-native-web fixes at 1. Call it before the app is first rendered. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, ({ window, screen }) => listener({ window: { ...window, fontScale }, screen }));

  for (const [variant, style] of Object.entries(typography)) {
    const variantScale = Math.min(fontScale, maxFontScales[variant] ?? Infinity);
    style.fontSize *= variantScale;
    style.lineHeight *= variantScale;
  }
}

/** react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal. */
export function applySwitchThumbColor(): void {
  document.head.appendChild(document.createElement('style')).textContent =
    `div:has(+ input[role='switch']) { background-color: ${lightColors.switchThumb} !important }`;
}
