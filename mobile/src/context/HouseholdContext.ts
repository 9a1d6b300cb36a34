import { createContext } from 'react';

import { useRequiredContext } from '@/lib/hooks/useRequiredContext';
import type { SyncEngine } from '@/sync/SyncEngine';

interface HouseholdContextValue {
  syncEngine: SyncEngine;
  userId: string;
}

export const HouseholdContext = createContext<HouseholdContextValue | null>(null);

export function useHouseholdContext(): HouseholdContextValue {
  return useRequiredContext(HouseholdContext, 'HouseholdProvider');
}
