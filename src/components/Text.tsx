import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { maxFontScales, typography, type ColorName } from '@/theme';

export type TextVariant = keyof typeof typography;

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      // Android ignores soft hyphens without it.
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
