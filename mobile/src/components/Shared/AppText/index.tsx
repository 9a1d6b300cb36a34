import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
  useTheme,
} from '@/lib/theme';

import { adaptStyleToDevanagari, containsDevanagari } from './devanagari';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  const textStyle = [TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={containsDevanagari(props.children) ? adaptStyleToDevanagari(textStyle) : textStyle}
      {...props}
    />
  );
}
