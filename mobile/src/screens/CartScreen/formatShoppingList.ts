import { t } from 'i18next';

import type { CartLine } from '@/api/generated';
import { formatQuantity } from '@/lib/format/quantity';

export function formatShoppingList(lines: CartLine[]): string {
  const rows = lines.map(
    ({ name, quantity, unit }) => `• ${name}, ${formatQuantity(quantity, unit)}`,
  );
  return [t('cart.share.heading'), ...rows].join('\n');
}
