import type { PantryItem, Suggestion } from '@/api/generated';
import type { ReplicaCartLine } from '@/sync/replica';

export type CartSection = 'suggestions' | 'open' | 'bought';

export interface SuggestedItem {
  suggestion: Suggestion;
  item: PantryItem;
}

export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

type CartRow = { key: string } & (
  | ({ type: 'suggestion' } & SuggestedItem)
  | { type: 'moreSuggestions'; hiddenCount: number }
  | { type: 'line'; line: ReplicaCartLine }
);

export type CartListEntry = { type: 'header'; key: CartSection } | (CartRow & CardPosition);

function buildSection(section: CartSection, rows: CartRow[]): CartListEntry[] {
  if (rows.length === 0) {
    return [];
  }
  return [
    { type: 'header', key: section },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

export function buildSuggestionSection(
  suggestedItems: SuggestedItem[],
  maxRowCount: number,
): CartListEntry[] {
  const rows = suggestedItems.map((suggested): CartRow => ({
    type: 'suggestion',
    key: suggested.item.id,
    ...suggested,
  }));
  if (rows.length <= maxRowCount) {
    return buildSection('suggestions', rows);
  }
  const visibleRows = rows.slice(0, maxRowCount - 1);
  const hiddenCount = rows.length - visibleRows.length;
  return buildSection('suggestions', [
    ...visibleRows,
    { type: 'moreSuggestions', key: 'moreSuggestions', hiddenCount },
  ]);
}

export function buildLineSection(section: CartSection, lines: ReplicaCartLine[]): CartListEntry[] {
  const rows = lines.map((line): CartRow => ({ type: 'line', key: line.id, line }));
  return buildSection(section, rows);
}
