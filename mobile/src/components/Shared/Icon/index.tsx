import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category colour, which replaces `color`. */
  hexColor?: string;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', hexColor }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={hexColor ?? colors[color]} aria-hidden />;
}
