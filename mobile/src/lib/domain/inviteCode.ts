import { APP_SCHEME } from '@/lib/constants/app';

export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PREFIX = `${APP_SCHEME}://join/`;

export function buildInviteLink(inviteCode: string): string {
  return INVITE_LINK_PREFIX + inviteCode;
}

export function containsInviteLink(text: string): boolean {
  return text.includes(INVITE_LINK_PREFIX);
}

/** Returns the code in typed text, an invite link, or a pasted message that contains the link. */
export function extractInviteCode(text: string): string {
  const codeText = text.split(INVITE_LINK_PREFIX)[1] ?? text;
  return codeText
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}
