import { applyOpacity, type ColorName, type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
  cardShadow: string;
  accentShadow: string;
  glowOpacity: number;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    cardShadow: `0 14px 24px ${applyOpacity('#000000', 0.3)}`,
    accentShadow: `0 8px 14px ${applyOpacity(DARK_COLORS.accent, 0.28)}`,
    glowOpacity: 0.17,
  },
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    cardShadow: `0 6px 18px ${applyOpacity('#000000', 0.05)}`,
    accentShadow: `0 8px 14px ${applyOpacity(LIGHT_COLORS.accent, 0.2)}`,
    glowOpacity: 0.08,
  },
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { text: ColorName; tint: ColorName }> = {
  neutral: { text: 'secondary', tint: 'fill' },
  accent: { text: 'accentText', tint: 'accentTint' },
  success: { text: 'success', tint: 'successTint' },
  warning: { text: 'warning', tint: 'warningTint' },
  danger: { text: 'danger', tint: 'dangerTint' },
};
