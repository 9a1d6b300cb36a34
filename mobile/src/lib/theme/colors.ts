import type { Category, ExpenseType } from '@/api/generated';
import type { Store } from '@/lib/domain/stores';

/** Returns `hexColor` (#rrggbb) with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

const DARK_TEXT = '#f4f6ff';
const LIGHT_TEXT = '#0f282f';

export const DARK_COLORS = {
  background: '#0b0d14',
  surface: '#141826',
  raised: '#1a1f31',
  card: applyOpacity('#141826', 0.56),
  chrome: '#16162b',
  tile: applyOpacity('#a0aaff', 0.13),
  segment: '#2b3049',
  text: DARK_TEXT,
  secondary: applyOpacity(DARK_TEXT, 0.62),
  muted: applyOpacity(DARK_TEXT, 0.5),
  fill: applyOpacity(DARK_TEXT, 0.06),
  divider: applyOpacity(DARK_TEXT, 0.1),
  cardBorder: applyOpacity(DARK_TEXT, 0.12),
  controlBorder: applyOpacity(DARK_TEXT, 0.4),
  accent: '#7c5cff',
  accentFill: '#7452f5',
  accentText: '#ad9bff',
  inverseAccentText: '#5b2eff',
  onAccent: '#ffffff',
  success: '#2ee58f',
  warning: '#ffb020',
  danger: '#ff5c7a',
  accentTint: applyOpacity('#7c5cff', 0.14),
  successTint: applyOpacity('#2ee58f', 0.14),
  warningTint: applyOpacity('#ffb020', 0.14),
  dangerTint: applyOpacity('#ff5c7a', 0.14),
  backdrop: applyOpacity('#000000', 0.62),
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#f2f4f7',
  surface: '#ffffff',
  raised: '#ffffff',
  card: '#ffffff',
  chrome: '#fcfbff',
  tile: '#e7e9f2',
  segment: '#ffffff',
  text: LIGHT_TEXT,
  secondary: applyOpacity(LIGHT_TEXT, 0.74),
  muted: applyOpacity(LIGHT_TEXT, 0.66),
  fill: applyOpacity(LIGHT_TEXT, 0.055),
  divider: applyOpacity(LIGHT_TEXT, 0.09),
  cardBorder: applyOpacity(LIGHT_TEXT, 0.09),
  controlBorder: applyOpacity(LIGHT_TEXT, 0.52),
  accent: '#5b2eff',
  accentFill: '#5b2eff',
  accentText: '#5b2eff',
  inverseAccentText: '#ad9bff',
  onAccent: '#ffffff',
  success: '#0a7040',
  warning: '#8a5000',
  danger: '#b92540',
  accentTint: applyOpacity('#5b2eff', 0.08),
  successTint: applyOpacity('#3ec97e', 0.14),
  warningTint: applyOpacity('#f4a942', 0.18),
  dangerTint: applyOpacity('#e25c5c', 0.14),
  backdrop: DARK_COLORS.backdrop,
};

export const CATEGORY_COLORS: Record<Category, string> = {
  staples: '#eab308',
  dairy: '#3b82f6',
  produce: '#22c55e',
  snacks: '#f97316',
  beverages: '#06b6d4',
  spices: '#ec4899',
  household: '#14b8a6',
  personal_care: '#a855f7',
  other: '#64748b',
};

export const STORE_COLORS: Record<Store, string> = {
  Blinkit: '#eab308',
  Zepto: '#a855f7',
  Instamart: '#f97316',
  BigBasket: '#22c55e',
  JioMart: '#06b6d4',
  Amazon: '#f59e0b',
  Flipkart: '#3b82f6',
  DMart: '#14b8a6',
};

export const EXPENSE_TYPE_COLORS: Record<ExpenseType, string> = {
  groceries: '#22c55e',
  utilities: '#eab308',
  rent: '#a855f7',
  transport: '#3b82f6',
  food_out: '#f97316',
  other: '#06b6d4',
};

export const NUTRIENT_COLORS = {
  calories: '#7c5cff',
  proteinG: '#ec4899',
  carbsG: '#eab308',
  fatG: '#06b6d4',
};

export const DIET_COLORS = { vegetarian: '#22c55e', egg: '#eab308', non_vegetarian: '#ef4444' };

/** Scanners need dark modules on a light ground, in both themes. */
export const QR_CODE_COLORS = { background: '#ffffff', module: DARK_COLORS.background };

export const AVATAR_COLORS = ['#c4b5fd', '#8fdcf0', '#ffc2a1', '#a7e8bd', '#f9b4d6', '#f5dd8c'];
export const AVATAR_TEXT_COLOR = DARK_COLORS.background;

/** A line as printed on a bill, in both themes. */
export const PAPER_COLORS = { background: '#f3eee6', text: '#2b2722' };
