import { t } from 'i18next';

import type { Trip } from '@/api/generated';
import { formatDateRange } from '@/lib/format/date';

/** Formats as "2–4 Oct 2026 · 3 people". */
export function describeTrip({ startDate, endDate, participantIds }: Trip): string {
  const personCount = t('trips.personCount', { count: participantIds.length });
  return `${formatDateRange(startDate, endDate)} · ${personCount}`;
}
