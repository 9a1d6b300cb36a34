import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE, type TextVariant, TYPOGRAPHY, useTheme } from '@/lib/theme';

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A borderless TextInput with the theme's font and colours. Its container shows the focus. */
export function AppTextInput({ variant = 'input', style, ...props }: AppTextInputProps) {
  const { colors, scheme } = useTheme();
  // lineHeight is left out because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];

  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
