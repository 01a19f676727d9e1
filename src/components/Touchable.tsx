import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '@/theme';

type Props = Omit<PressableProps, 'style'> & {
  /** What a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a spoken label and a pressed state. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacities.pressed } });
