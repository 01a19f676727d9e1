import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { sizes, spacing } from '@/theme';
import { HeroCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast is only moved off screen, where a screen reader would still find it.
  notice: ({ text1 = '', isVisible, hide }) =>
    isVisible && (
      <Touchable label={text1} onPress={() => hide()} style={styles.toast}>
        <HeroCard style={styles.card}>
          <Text style={styles.message}>{text1}</Text>
          <Icon name="times" color="primary" />
        </HeroCard>
      </Touchable>
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="notice" config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
}

const styles = StyleSheet.create({
  // The margin keeps the header's Back button reachable.
  toast: {
    maxWidth: 520,
    alignSelf: 'flex-end',
    marginLeft: sizes.touchTarget + spacing.sm,
    marginRight: spacing.sm,
  },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  message: { flexShrink: 1 },
});
