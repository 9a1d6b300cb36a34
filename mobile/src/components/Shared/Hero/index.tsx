import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Stack } from '@/components/Shared/Stack';
import { formatMoney } from '@/lib/format/money';
import { type ColorName, SPACING, TYPOGRAPHY, useTheme } from '@/lib/theme';

const SUFFIX_SCALE = TYPOGRAPHY.display.fontSize / TYPOGRAPHY.figure.fontSize;
const AVERAGE_GLYPH_WIDTH_EM = 0.55;
const MIN_FIGURE_FONT_SIZE = TYPOGRAPHY.heading.fontSize;

interface HeroProps {
  label?: string;
  caption?: ReactNode;
  children: ReactNode;
}

/** The centred block that heads a screen: a label, a Figure and a caption. */
export function Hero({ label, caption, children }: HeroProps) {
  return (
    <Stack align="center" style={styles.hero}>
      {label ? (
        <AppText color="secondary" align="center">
          {label}
        </AppText>
      ) : null}
      {children}
      {caption ? (
        <AppText color="secondary" align="center">
          {caption}
        </AppText>
      ) : null}
    </Stack>
  );
}

interface FigureProps {
  value: string;
  /** Paise or a unit, drawn smaller. Include the leading space of a unit. */
  suffix?: string;
  color?: ColorName;
  /** Horizontal space of the screen that the figure cannot use. */
  reservedWidth?: number;
}

/** The text styles at which `value` and its smaller `suffix` fit one line. */
export function useFigureStyles(value: string, suffix: string, reservedWidth: number) {
  const { colors } = useTheme();
  const availableWidth = useWindowDimensions().width - reservedWidth;
  const widthEm = (value.length + suffix.length * SUFFIX_SCALE) * AVERAGE_GLYPH_WIDTH_EM;
  const fontSize = clamp(
    availableWidth / widthEm,
    MIN_FIGURE_FONT_SIZE,
    TYPOGRAPHY.figure.fontSize,
  );

  return {
    valueStyle: { fontSize, lineHeight: fontSize * 1.2, letterSpacing: fontSize / -30 },
    suffixStyle: [styles.suffix, { fontSize: fontSize * SUFFIX_SCALE, color: colors.secondary }],
  };
}

/** The large figure. It shrinks to fit one line, and wraps once it is as small as a heading. */
export function Figure({ value, suffix = '', color, reservedWidth = 2 * SPACING.xl }: FigureProps) {
  const { valueStyle, suffixStyle } = useFigureStyles(value, suffix, reservedWidth);

  return (
    <AppText
      variant="figure"
      color={color}
      align="center"
      allowFontScaling={false}
      style={valueStyle}
    >
      {value}
      <Text style={suffixStyle}>{suffix}</Text>
    </AppText>
  );
}

export function MoneyFigure({ amountPaise, color }: { amountPaise: number; color?: ColorName }) {
  const text = formatMoney(amountPaise);
  return <Figure value={text.slice(0, -3)} suffix={text.slice(-3)} color={color} />;
}

const styles = StyleSheet.create({
  hero: { paddingTop: 10, paddingBottom: SPACING.xl, gap: 2 },
  suffix: { letterSpacing: TYPOGRAPHY.display.letterSpacing },
});
