import dayjs from 'dayjs';

import type { PantryItem } from '@/api/generated';

export const LOW_DAYS = 3;
const WARNING_DAYS = 7;
const MAX_DAYS_LEFT = 36_500;
export const DAYS_PER_YEAR = 365;
export const MS_PER_DAY = 86_400_000;

/** Returns the days from `today` to `date`, both ISO dates. It is negative for a past date. */
export function getDaysUntil(date: string, today: string): number {
  return (Date.parse(date) - Date.parse(today)) / MS_PER_DAY;
}

/** Returns null while the item is "learning". It follows pending changes, unlike `runOutDate`. */
export function getDaysLeft({ quantity, dailyRate }: PantryItem): number | null {
  // The epsilon keeps 0.3 / 0.1, which is 2.9999999999999996, from flooring to 2.
  return dailyRate ? Math.min(Math.floor(quantity / dailyRate + 1e-9), MAX_DAYS_LEFT) : null;
}

export function getDaysLeftTone(daysLeft: number): 'danger' | 'warning' | 'neutral' {
  if (daysLeft <= LOW_DAYS) {
    return 'danger';
  }
  return daysLeft <= WARNING_DAYS ? 'warning' : 'neutral';
}

export function isRunningOut(item: PantryItem): boolean {
  return (getDaysLeft(item) ?? Infinity) <= LOW_DAYS;
}

export function isLow(item: PantryItem): boolean {
  return item.quantity <= item.lowThreshold || isRunningOut(item);
}

/** Returns the days until `bestBeforeDate` when it is close or past, and otherwise null. */
export function getBestBeforeWarningDays(item: PantryItem, today: string): number | null {
  if (!item.bestBeforeDate || item.quantity === 0) {
    return null;
  }
  const dayCount = getDaysUntil(item.bestBeforeDate, today);
  return dayCount <= LOW_DAYS ? dayCount : null;
}

/** Returns the calendar days from `instant` to now, in the phone's time zone. */
export function getDaysSince(instant: string): number {
  return dayjs().diff(dayjs(instant).startOf('day'), 'day');
}
