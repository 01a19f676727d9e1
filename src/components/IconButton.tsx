import { StyleSheet } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { opacities, radii, sizes, type ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({ label, icon, onPress, color = 'text', fill, isDisabled = false }: Props) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
});
