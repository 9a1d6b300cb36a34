import { useState } from 'react';

import type { Session } from '@/session/SessionStore';

/** True once `session` has lost its household, by leaving it or by being removed. */
export function useHasLeftHousehold(session: Session | null): boolean {
  const [memberToken, setMemberToken] = useState<string | null>(null);

  if (session?.householdId && session.token !== memberToken) {
    setMemberToken(session.token);
  }
  return session?.token === memberToken && !session.householdId;
}
