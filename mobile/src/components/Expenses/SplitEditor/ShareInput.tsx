import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { AppTextInput } from '@/components/Shared/AppTextInput';
import { CHROME_MAX_FONT_SCALE, createStyles, RADIUS, SPACING } from '@/lib/theme';

const MAX_TEXT_LENGTHS = { exact: 16, percent: 7 };

const WIDTHS = { exact: 128, percent: 88 };

interface ShareInputProps {
  mode: 'exact' | 'percent';
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function ShareInput({ mode, label, ...inputProps }: ShareInputProps) {
  const styles = useStyles();
  const width = WIDTHS[mode] * clamp(useWindowDimensions().fontScale, 1, CHROME_MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, { width }, isFocused && styles.focused]}>
      {mode === 'exact' && (
        <AppText aria-hidden color="secondary">
          ₹
        </AppText>
      )}
      <AppTextInput
        selectTextOnFocus
        aria-label={label}
        variant="title"
        inputMode="decimal"
        placeholder="0"
        maxLength={MAX_TEXT_LENGTHS[mode]}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {mode === 'percent' && (
        <AppText aria-hidden color="secondary">
          %
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: { flex: 1, textAlign: 'right' },
}));
