import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorBody } from '@/api/errors';
import type { ExtractedBill, PantryItem } from '@/api/generated';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { type BillLine, createBillLines, createBlankLine } from '@/lib/domain/billLines';
import { useSheet } from '@/lib/hooks/useSheet';

/** Returns the messages of a 422's `lines.<index>.<field>` paths by index. */
function getMessageByLineIndex(error: unknown): Map<number, string> {
  const entries = Object.entries(getErrorBody(error)?.fields ?? {}).flatMap(([path, messages]) => {
    const index = /^lines\.(\d+)/.exec(path)?.[1];
    return index ? [[Number(index), messages.join(' ')] as const] : [];
  });
  return new Map(entries);
}

/** The rows and their editor. An unchanged line keeps its identity, as do a row's callbacks. */
export function useBillLines(
  bill: ExtractedBill | undefined,
  billDate: string,
  itemById: Record<string, PantryItem>,
) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const [initialLines] = useState(() => (bill ? createBillLines(bill, billDate, itemById) : []));
  const [lines, setLines] = useState(initialLines);
  // A new formKey resets the editor's form each time it opens.
  const lineSheet = useSheet<{ line: BillLine; formKey: string }>();
  const openSheet = lineSheet.open;

  const openLine = useCallback(
    (line: BillLine) => openSheet({ line, formKey: randomUUID() }),
    [openSheet],
  );

  const updateLine = useCallback((key: string, changes: Partial<BillLine>) => {
    setLines((current) =>
      current.map((line) =>
        line.key === key ? { ...line, ...changes, errorMessage: undefined } : line,
      ),
    );
  }, []);

  function saveLine(line: BillLine): void {
    lineSheet.close();
    if (lines.some(({ key }) => key === line.key)) {
      updateLine(line.key, line);
    } else {
      setLines([...lines, line]);
    }
  }

  function removeLine(line: BillLine): void {
    const index = lines.findIndex(({ key }) => key === line.key);
    const restoreLine = () =>
      setLines((current) => [...current.slice(0, index), line, ...current.slice(index)]);
    lineSheet.close();
    setLines(lines.filter(({ key }) => key !== line.key));
    showSnackbar({
      message: t('review.line.removed', { name: line.name }),
      action: { label: t('common.undo'), onPress: restoreLine },
    });
  }

  /** Marks the rows that `error` names, and returns whether there were any. */
  function showLineErrors(error: unknown): boolean {
    const messageByIndex = getMessageByLineIndex(error);
    // `lines` are those that were sent. The user may have edited them during the request.
    const messageByKey = new Map(lines.map(({ key }, index) => [key, messageByIndex.get(index)]));
    setLines((current) =>
      current.map((line) => ({ ...line, errorMessage: messageByKey.get(line.key) })),
    );
    return messageByIndex.size > 0;
  }

  return {
    lines,
    hasEditedLines: lines !== initialLines,
    lineSheet,
    openLine,
    openBlankLine: () => openLine(createBlankLine(randomUUID())),
    updateLine,
    saveLine,
    removeLine,
    showLineErrors,
  };
}
