import type { BarcodeLookup, CatalogProduct } from '@/api/generated';

import { apiMock } from './apiMock';

export const BUTTER_BARCODE = '8901262010016';

export const BUTTER: CatalogProduct = {
  id: 'amul-butter',
  name: 'Amul butter',
  brand: 'Amul',
  category: 'dairy',
  defaultUnit: 'g',
  barcode: BUTTER_BARCODE,
  packSize: { quantity: 500, unit: 'g' },
  imageUrl: '/images/products/butter.webp',
  imageCredit: null,
  isCurated: true,
};

export function buildLookup(fields: Partial<BarcodeLookup> = {}): BarcodeLookup {
  return {
    barcode: BUTTER_BARCODE,
    itemId: null,
    product: BUTTER,
    packSize: BUTTER.packSize,
    ...fields,
  };
}

export function mockProductSearch(products: CatalogProduct[]) {
  apiMock.onGet(/^\/catalog\/search/).reply(200, products);
}
