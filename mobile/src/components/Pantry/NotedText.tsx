import { AppText } from '@/components/Shared/AppText';

import type { StockNote } from './describeStock';

/** The subtitle of a Row: `text`, then `note` in its colour. */
export function NotedText({ text, note }: { text: string; note: StockNote | null }) {
  if (!note) {
    return text;
  }
  return (
    <>
      {`${text} · `}
      <AppText variant="detail" color={note.color}>
        {note.text}
      </AppText>
    </>
  );
}
