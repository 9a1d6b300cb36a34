import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium };

const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';

export const TYPOGRAPHY = {
  figure: { fontFamily: MEDIUM, fontSize: 48, lineHeight: 56, letterSpacing: -1.6 },
  display: { fontFamily: MEDIUM, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: MEDIUM, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  input: { fontFamily: REGULAR, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  section: { fontFamily: MEDIUM, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  amount: {
    fontFamily: MEDIUM,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  rowTitle: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: MEDIUM,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
