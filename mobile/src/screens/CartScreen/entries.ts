import { addCardPositions, type CardPosition } from '@/components/Pantry/cardPositions';
import type { SuggestedItem } from '@/lib/domain/suggestions';
import type { ReplicaCartLine } from '@/sync/replica';

export type CartSection = 'open' | 'suggestions' | 'bought';

type CartRow = { key: string } & (
  ({ type: 'suggestion' } & SuggestedItem) | { type: 'line'; line: ReplicaCartLine }
);

export type CartListEntry =
  | { type: 'header'; key: CartSection }
  | { type: 'oldStock'; key: 'oldStock' }
  | (CartRow & CardPosition);

function buildSection(section: CartSection, rows: CartRow[]): CartListEntry[] {
  return rows.length === 0 ? [] : [{ type: 'header', key: section }, ...addCardPositions(rows)];
}

function buildLineRow(line: ReplicaCartLine): CartRow {
  return { type: 'line', key: line.id, line };
}

function buildSuggestionRow(suggestedItem: SuggestedItem): CartRow {
  return { type: 'suggestion', key: suggestedItem.item.id, ...suggestedItem };
}

export function buildCartEntries(
  openLines: ReplicaCartLine[],
  suggestedItems: SuggestedItem[],
  boughtLines: ReplicaCartLine[],
): CartListEntry[] {
  return [
    ...buildSection('open', openLines.map(buildLineRow)),
    // Below the open lines, it moves none of them when a tick makes it appear.
    ...(boughtLines.length > 0 ? [{ type: 'oldStock', key: 'oldStock' } as const] : []),
    ...buildSection('suggestions', suggestedItems.map(buildSuggestionRow)),
    ...buildSection('bought', boughtLines.map(buildLineRow)),
  ];
}
