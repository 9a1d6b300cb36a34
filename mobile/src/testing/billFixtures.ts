import type { ExtractedBill, ExtractedLine } from '@/api/generated';

export function buildExtractedLine(fields: Partial<ExtractedLine> = {}): ExtractedLine {
  return {
    name: 'TOOR DAL 1KG',
    quantity: 1,
    unit: 'kg',
    pricePaise: 16_800,
    isLowConfidence: false,
    score: 1,
    productId: 'toor-dal',
    productName: 'Toor dal',
    category: 'staples',
    imageKey: 'toor-dal',
    imageUrl: '/images/products/toor-dal.webp',
    itemId: null,
    itemName: null,
    cartPurchase: null,
    ...fields,
  };
}

/** By default ₹408.00 of toor dal and chicken. */
export function buildExtractedBill(fields: Partial<ExtractedBill> = {}): ExtractedBill {
  const chickenLine = buildExtractedLine({
    name: 'CHICKEN 1KG',
    productId: 'chicken',
    productName: 'Chicken',
    pricePaise: 24_000,
  });
  return {
    store: 'DMart',
    date: '2027-01-05',
    type: 'groceries',
    totalPaise: 40_800,
    isReconciled: true,
    lines: [buildExtractedLine(), chickenLine],
    ...fields,
  };
}
