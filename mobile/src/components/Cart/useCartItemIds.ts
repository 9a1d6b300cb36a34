import { useMemo } from 'react';

import { useReplica } from '@/sync/hooks';

/** The ids of the items that have an open cart line. */
export function useCartItemIds(): Set<string> {
  const lineById = useReplica((replica) => replica.cartLines);

  return useMemo(() => {
    const openLines = Object.values(lineById).filter((line) => line.status === 'open');
    return new Set(openLines.flatMap((line) => line.itemId ?? []));
  }, [lineById]);
}
