import beach from '@assets/states/trip-beach.webp';
import city from '@assets/states/trip-city.webp';
import hills from '@assets/states/trip-hills.webp';
import road from '@assets/states/trip-road.webp';
import { Image } from 'expo-image';

import type { TripCover } from '@/api/generated';

const COVER_IMAGES: Record<TripCover, number> = { beach, city, hills, road };

export function TripCoverImage({ cover, size }: { cover: TripCover; size: number }) {
  return (
    <Image
      accessibilityLabel=""
      source={COVER_IMAGES[cover]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
