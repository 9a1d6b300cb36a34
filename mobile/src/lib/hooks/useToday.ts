import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getDateInTimeZone } from '@/lib/format/date';
import { useReplica } from '@/sync/hooks';

const POLL_INTERVAL_MS = 60_000;

/** The ISO date in the household's time zone. Call it once a screen, not once a row. */
export function useToday(): string {
  const timeZone = useReplica((replica) => replica.household.timeZone);
  const [today, setToday] = useState(() => getDateInTimeZone(new Date(), timeZone));

  useEffect(() => {
    const updateToday = () => setToday(getDateInTimeZone(new Date(), timeZone));
    const intervalId = setInterval(updateToday, POLL_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(updateToday);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromFocus();
    };
  }, [timeZone]);

  return today;
}
