import type { ReactNode } from 'react';

import { PhotoCredit } from '@/components/Catalog/PhotoCredit';
import { UnknownProductTile } from '@/components/Catalog/UnknownProductTile';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Stack } from '@/components/Shared/Stack';
import type { ProductReference } from '@/lib/domain/productOptions';

const IMAGE_SIZE = 136;

interface ItemPictureProps {
  product: Pick<ProductReference, 'imageUrl' | 'category'> | null;
  /** A badge below the image. */
  children?: ReactNode;
}

export function ItemPicture({ product, children }: ItemPictureProps) {
  return (
    <Stack align="center">
      {product ? (
        <ProductImage imageUrl={product.imageUrl} category={product.category} size={IMAGE_SIZE} />
      ) : (
        <UnknownProductTile icon="cube-outline" size={IMAGE_SIZE} />
      )}
      {children}
      <PhotoCredit imageUrl={product?.imageUrl} />
    </Stack>
  );
}
