import { type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  type TextVariant,
  TYPOGRAPHY,
  useTheme,
} from '@/lib/theme';

/** Android shows no keyboard for a field that is focused before its sheet or screen has opened. */
const ANDROID_FOCUS_DELAY_MS = 300;

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A borderless TextInput with the theme's font and colours. Its container shows the focus. */
export function AppTextInput({
  variant = 'input',
  autoFocus,
  ref,
  style,
  ...props
}: AppTextInputProps) {
  const { colors, scheme } = useTheme();
  // lineHeight is left out because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  const inputRef = useRef<TextInput>(null);
  // Like autoFocus itself, this applies only on mount.
  const [isFocusDelayed] = useState(autoFocus && Platform.OS === 'android');

  useImperativeHandle(ref, () => inputRef.current as TextInput);
  useEffect(() => {
    if (isFocusDelayed) {
      const timeoutId = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isFocusDelayed]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
