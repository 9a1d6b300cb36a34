import uniqBy from 'lodash/uniqBy';

import { OldStockCard } from '@/components/Pantry/OldStockCard';
import { findOldStock } from '@/lib/domain/billLines';

import type { ReviewSectionProps } from './useReviewBillController';

export function OldStockSection({ controller }: ReviewSectionProps) {
  const { lines, itemById, updateLine } = controller;
  const entries = lines.flatMap((line) => {
    const oldStock = findOldStock(line, itemById);
    return oldStock ? [{ ...oldStock, line, isFinished: line.isOldStockFinished }] : [];
  });

  function markFinished(itemIds: string[]): void {
    for (const { line, item } of entries) {
      updateLine(line.key, { isOldStockFinished: itemIds.includes(item.id) });
    }
  }

  return <OldStockCard entries={uniqBy(entries, 'item.id')} onConfirm={markFinished} />;
}
