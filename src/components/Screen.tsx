import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/context/ThemeContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';
import { centeredContent, sizes, spacing } from '@/theme';
import { Header, type HeaderProps } from './Header';
import { getMagicTapProps } from './magicTap';
import { StorageBanner } from './StorageBanner';

type Props = HeaderProps & {
  children: ReactNode;
  /** 'narrow' and 'wide' scroll and pad the content and limit its width; with 'custom' the content does that. */
  layout?: 'narrow' | 'wide' | 'custom';
  subheader?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The iOS two-finger double tap. */
  onMagicTap?: () => void;
};

/** Owns the header, the safe area, keyboard avoidance and scrolling. */
export function Screen({
  children,
  layout = 'narrow',
  subheader,
  footer,
  onMagicTap,
  ...headerProps
}: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isLandscape, isShort } = useLayout();
  // On a phone in landscape, the header and the footer would take all the height above the keyboard.
  const isContentOnly = useIsKeyboardVisible() && isLandscape && isShort;
  const insetStyle = { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom };

  return (
    // The keyboard covers the bottom inset. Edge-to-edge Android does not resize the window, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      {...getMagicTapProps(onMagicTap)}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {isContentOnly ? <View style={{ height: insets.top }} /> : <Header {...headerProps} />}
      {subheader}
      <View style={[styles.fill, insetStyle]}>
        <StorageBanner />
        {layout === 'custom' ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, layout === 'wide' && styles.wideContent]}
          >
            {children}
          </ScrollView>
        )}
        {footer && !isContentOnly && (
          <View style={[styles.divider, { borderColor: colors.surface }]}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...centeredContent, flexGrow: 1, gap: spacing.screen, padding: spacing.screen },
  wideContent: { maxWidth: sizes.wideContent },
  divider: { borderTopWidth: 1 },
  footer: {
    ...centeredContent,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
