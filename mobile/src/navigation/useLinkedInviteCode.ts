import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';

import { containsInviteLink, extractInviteCode } from '@/lib/domain/inviteCode';

/** The code of the last invite link that opened the app. It survives the sign-in redirect. */
export function useLinkedInviteCode(): string | null {
  const url = useLinkingURL();
  const [inviteLink, setInviteLink] = useState<string | null>(null);

  if (url && url !== inviteLink && containsInviteLink(url)) {
    setInviteLink(url);
  }
  return inviteLink && extractInviteCode(inviteLink);
}
