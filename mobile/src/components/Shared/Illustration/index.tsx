import { Image } from 'expo-image';
import { useWindowDimensions } from 'react-native';

import { type IllustrationName, ILLUSTRATIONS } from '@/lib/constants/illustrations';

const MAX_WINDOW_HEIGHT_FRACTION = 0.26;

/** A decorative picture. It shrinks on a short phone, so that the actions below stay visible. */
export function Illustration({
  name,
  maxSize = 220,
}: {
  name: IllustrationName;
  maxSize?: number;
}) {
  const size = Math.min(maxSize, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <Image
      accessibilityLabel=""
      source={ILLUSTRATIONS[name]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
