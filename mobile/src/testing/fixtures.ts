import type { CartLine, Household, PantryItem, Participant, SyncChanges } from '@/api/generated';
import type { Session } from '@/session/SessionStore';
import { NEW_ITEM_DEFAULTS } from '@/sync/pending/items';

export const HOUSEHOLD: Household = {
  id: 'household',
  name: 'Flat 402',
  ownerId: 'user-ananya',
  inviteCode: 'K7MP4XQ9',
  inviteExpiresAt: '2999-01-01T00:00:00Z',
  timeZone: 'Asia/Kolkata',
  isMoneyShared: false,
};

export const SESSION: Session = {
  token: 'token',
  userId: 'user-ananya',
  userName: 'Ananya Rao',
  householdId: HOUSEHOLD.id,
};

export function buildParticipant(
  id: string,
  name: string,
  fields: Partial<Participant> = {},
): Participant {
  return {
    id,
    name,
    userId: `user-${id}`,
    status: 'member',
    upiId: null,
    createdAt: '2026-09-01T00:00:00Z',
    ...fields,
  };
}

export const PARTICIPANTS = [
  buildParticipant('ananya', 'Ananya Rao', { createdAt: '2026-08-01T00:00:00Z' }),
  buildParticipant('rohan', 'Rohan Mehta', {
    createdAt: '2026-08-02T00:00:00Z',
    upiId: 'rohan@example',
  }),
  buildParticipant('meera', 'Meera Iyer', { createdAt: '2026-08-03T00:00:00Z' }),
];

export function buildItem(fields: Partial<PantryItem> = {}): PantryItem {
  return {
    ...NEW_ITEM_DEFAULTS,
    id: 'eggs',
    name: 'Eggs',
    category: 'dairy',
    quantity: 6,
    unit: 'pc',
    imageKey: 'egg',
    imageUrl: '/images/products/egg.webp',
    updatedAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}

export function buildCartLine(fields: Partial<CartLine> = {}): CartLine {
  return {
    id: 'eggs-line',
    itemId: 'eggs',
    name: 'Eggs',
    category: 'dairy',
    imageKey: 'egg',
    imageUrl: '/images/products/egg.webp',
    quantity: 12,
    unit: 'pc',
    source: 'manual',
    status: 'open',
    addedBy: 'ananya',
    createdAt: '2027-01-01T00:00:00Z',
    boughtBy: null,
    boughtAt: null,
    isDeleted: false,
    ...fields,
  };
}

export function buildChanges(rows: Partial<SyncChanges> = {}): SyncChanges {
  return {
    cursor: 1,
    ledgerVersion: 0,
    household: HOUSEHOLD,
    participants: PARTICIPANTS,
    pantryItems: [],
    cartLines: [],
    suggestions: [],
    trips: [],
    ...rows,
  };
}
