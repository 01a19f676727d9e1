import { StyleSheet, View } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { radii, sizes, type ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconNames';

type Props = { icon: IconName; size?: number; fill?: ColorName; color?: ColorName };

/** An icon on a disc. */
export function IconBadge({ icon, size = sizes.touchTarget, fill = 'badge', color = 'text' }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={Math.round(size * 0.36)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
