import { useWindowDimensions } from 'react-native';

/** The narrowest window in which side-by-side text fits at the default text size. */
const MIN_UNSCALED_WIDTH = 290;

/** True when the system's text size needs layouts to stack what they normally put side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
