import { Dimensions } from 'react-native';
import { lightColors } from '@/theme';

/** Imitates the system font size, which react-native-web fixes at 1. Call it after the app's styles are created. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, ({ window, screen }) => listener({ window: { ...window, fontScale }, screen }));

  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(property);
      if (value.endsWith('px')) rule.style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}

/** react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal. */
export function applySwitchThumbColor(): void {
  document.head.appendChild(document.createElement('style')).textContent =
    `div:has(+ input[role='switch']) { background-color: ${lightColors.switchThumb} !important }`;
}
