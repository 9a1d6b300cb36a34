export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = {
  checkbox: 8,
  tile: 14,
  button: 16,
  chip: 18,
  card: 24,
  header: 26,
  sheet: 30,
  pill: 999,
};

export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 60;
export const FOOTER_HEIGHT = 80;

/** Android's largest text size. iOS goes to 3.6, where one word can be wider than the screen. */
export const MAX_FONT_SCALE = 2;
/** For text in a control of fixed size, such as the header and the tab bar. */
export const CHROME_MAX_FONT_SCALE = 1.3;
