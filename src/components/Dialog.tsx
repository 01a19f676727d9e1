import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '@/context/ThemeContext';
import { useSystemColors } from '@/hooks/useSystemColors';
import { radii, spacing } from '@/theme';
import { Text } from './Text';

type Props = { title: string; children: ReactNode; footer: ReactNode; onClose: () => void };

/** Visible while mounted. Android Back, the VoiceOver escape gesture and a tap outside close it. */
export function Dialog({ title, children, footer, onClose }: Props) {
  // The control that opens it may be on a surface that is always dark.
  const colors = useSystemColors();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.overlay, insetStyle]} collapsable={false} onAccessibilityEscape={onClose}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.dialog, { backgroundColor: colors.background, borderColor: colors.border }]}>
          <ThemeContext value={colors}>
            <ScrollView contentContainerStyle={styles.content}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
            </ScrollView>
            <View style={styles.footer}>{footer}</View>
          </ThemeContext>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: { width: '100%', maxWidth: 520, flexShrink: 1, borderRadius: radii.card, borderWidth: 1 },
  content: { gap: spacing.md, padding: spacing.screen, paddingBottom: spacing.sm },
  footer: { padding: spacing.screen, paddingTop: spacing.md },
});
