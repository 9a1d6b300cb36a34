import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Shared/Icon';
import { applyOpacity, RADIUS, type Tone, TONES, useTheme } from '@/lib/theme';

const MENU_COLORS = { text: 'accentText', tint: 'tile' } as const;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A category colour, which replaces `tone`. */
  hexColor?: string;
  size?: number;
}

export function IconTile({ icon, tone, hexColor, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { text, tint } = tone ? TONES[tone] : MENU_COLORS;
  const backgroundColor = hexColor ? applyOpacity(hexColor, 0.16) : colors[tint];
  const borderRadius = size > 48 ? RADIUS.pill : RADIUS.tile;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={text} hexColor={hexColor} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
