import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { memo } from 'react';
import { useColors } from '@/context/ThemeContext';
import type { ColorName } from '@/theme';
import type { IconName } from './iconNames';

type Props = { name: IconName; size?: number; color?: ColorName };

export const Icon = memo(function Icon({ name, size = 16, color = 'text' }: Props) {
  const colors = useColors();
  return <FontAwesome5 solid aria-hidden name={name} size={size} color={colors[color]} />;
});
