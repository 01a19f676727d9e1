import { Dimensions } from 'react-native';
import { lightColors, typography } from '@/theme';

/** Imitates the system font size, which react-native-web fixes at 1. Call it before the app is first rendered. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, ({ window, screen }) => listener({ window: { ...window, fontScale }, screen }));

  for (const style of Object.values(typography)) {
    style.fontSize *= fontScale;
    style.lineHeight *= fontScale;
  }
}

/** react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal. */
export function applySwitchThumbColor(): void {
  document.head.appendChild(document.createElement('style')).textContent =
    `div:has(+ input[role='switch']) { background-color: ${lightColors.switchThumb} !important }`;
}
