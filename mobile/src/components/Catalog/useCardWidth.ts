import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/lib/theme';

/** Scales `baseWidth` with the system's text size, so that a card's name stays readable. */
export function useCardWidth(baseWidth: number): number {
  return baseWidth * clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
