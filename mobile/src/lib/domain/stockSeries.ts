import type { PantryItem, StockEvent } from '@/api/generated';

import { getDaysLeft, MS_PER_DAY } from './forecast';

const MIN_HISTORY_DAYS = 14;
const MAX_PROJECTION_DAYS = 60;

export interface StockPoint {
  timeMs: number;
  quantity: number;
}

export interface StockSeries {
  /** Oldest first, and ending with `current`. */
  history: StockPoint[];
  current: StockPoint;
  /** The run-out day, or the stock after MAX_PROJECTION_DAYS. Null when there is no forecast. */
  projection: StockPoint | null;
}

/** Returns, oldest first, the events of the last two purchases or MIN_HISTORY_DAYS if longer. */
function selectRecentEvents(events: StockEvent[], nowMs: number): StockEvent[] {
  const previousPurchase = events.filter((event) => event.kind === 'purchase')[1];
  const startMs = previousPurchase
    ? Math.min(Date.parse(previousPurchase.at), nowMs - MIN_HISTORY_DAYS * MS_PER_DAY)
    : -Infinity;
  return events.filter((event) => Date.parse(event.at) >= startMs).reverse();
}

function projectStock(item: PantryItem, nowMs: number): StockPoint | null {
  const daysLeft = getDaysLeft(item);
  if (!daysLeft) {
    return null;
  }
  const dayCount = Math.min(daysLeft, MAX_PROJECTION_DAYS);
  return {
    timeMs: nowMs + dayCount * MS_PER_DAY,
    quantity: item.quantity * (1 - dayCount / daysLeft),
  };
}

/** Old stock that a bill marks as finished was used up gradually, like a stock check's difference. */
function isGradual({ kind, source }: StockEvent): boolean {
  return kind === 'use' || (kind === 'correction' && source === 'bill');
}

/** `events` are newest first. A gradual one is a slope from the previous point; others are steps. */
export function buildStockSeries(
  item: PantryItem,
  events: StockEvent[],
  nowMs: number,
): StockSeries {
  const history: StockPoint[] = [];
  for (const event of selectRecentEvents(events, nowMs)) {
    const timeMs = Date.parse(event.at);
    const previousPoint = history.at(-1);
    if (previousPoint && !isGradual(event)) {
      history.push({ timeMs, quantity: previousPoint.quantity });
    }
    history.push({ timeMs, quantity: event.quantityAfter });
  }
  const current = { timeMs: Math.max(nowMs, history.at(-1)?.timeMs ?? 0), quantity: item.quantity };
  return {
    history: [...history, current],
    current,
    projection: projectStock(item, current.timeMs),
  };
}
