import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/api/generated';
import { useServices } from '@/context/ServicesContext';
import { CATEGORY_IMAGES } from '@/lib/constants/categories';
import { RADIUS, useTheme } from '@/lib/theme';

const PHOTO_URL_PREFIX = '/images/photos/';
const ILLUSTRATION_SCALE = 0.88;

export function isPhotoUrl(imageUrl: string | null | undefined): boolean {
  return imageUrl?.startsWith(PHOTO_URL_PREFIX) ?? false;
}

interface ProductImageProps {
  /** A path on the server. */
  imageUrl: string | null | undefined;
  /** Selects the bundled image that is shown when `imageUrl` is empty or fails to load. */
  category?: Category;
  size?: number;
}

/** A product or dish on its tile. A photo fills the tile; an illustration has a margin. */
export function ProductImage({ imageUrl, category = 'other', size = 48 }: ProductImageProps) {
  const { apiUrl } = useServices();
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<typeof imageUrl>(null);
  const isRemote = Boolean(imageUrl) && imageUrl !== failedUrl;
  const imageSize = isRemote && isPhotoUrl(imageUrl) ? size : size * ILLUSTRATION_SCALE;
  const borderRadius = Math.min(size * 0.3, RADIUS.card);

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors.tile },
      ]}
    >
      <Image
        source={isRemote ? { uri: apiUrl + imageUrl } : CATEGORY_IMAGES[category]}
        recyclingKey={imageUrl}
        cachePolicy="memory-disk"
        onError={() => setFailedUrl(imageUrl)}
        style={{ width: imageSize, height: imageSize }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
