import type { CategoryTotal } from '@/api/generated';

export type SpendingChange =
  { direction: 'same' | 'new' } | { direction: 'more' | 'less'; percent: number };

/** Compares a month with the previous one. A change under half a percent has `percent` 0. */
export function getSpendingChange({
  totalPaise,
  previousTotalPaise,
}: Omit<CategoryTotal, 'type'>): SpendingChange {
  if (totalPaise === previousTotalPaise) {
    return { direction: 'same' };
  }
  if (previousTotalPaise === 0) {
    return { direction: 'new' };
  }
  return {
    direction: totalPaise > previousTotalPaise ? 'more' : 'less',
    percent: Math.round((Math.abs(totalPaise - previousTotalPaise) / previousTotalPaise) * 100),
  };
}
