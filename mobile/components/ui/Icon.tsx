import Feather from '@expo/vector-icons/Feather';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 18, color = 'muted' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={useColors()[color]} />;
}
