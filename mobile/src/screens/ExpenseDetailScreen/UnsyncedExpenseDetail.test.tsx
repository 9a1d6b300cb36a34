import { screen } from '@testing-library/react-native';

import { getStorageKeys } from '@/lib/storage';
import type { OutboxEntry } from '@/sync/outbox';
import { readOutbox, type StoredOutbox, writeOutbox } from '@/sync/syncStorage';
import { apiMock } from '@/testing/apiMock';
import { buildExpense } from '@/testing/expenseFixtures';
import { buildChanges, HOUSEHOLD, SESSION } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { getQueuedOperations, renderScreen } from '@/testing/renderApp';

const STORAGE_KEYS = getStorageKeys(SESSION.userId, HOUSEHOLD.id);
const ENTRY: OutboxEntry = {
  id: 'operation',
  type: 'create_expense',
  occurredAt: '2027-01-14T06:00:00Z',
  subject: { name: 'Electricity' },
  payload: buildExpense(),
};

async function renderUnsyncedExpense(storedOutbox: Partial<StoredOutbox> = { outbox: [ENTRY] }) {
  await writeOutbox(STORAGE_KEYS, { outbox: [], rejections: [], ...storedOutbox });
  // The first response brings the replica and acknowledges nothing.
  const replies = [[200, { results: [], changes: buildChanges() }]];
  apiMock.onPost('/sync').reply(() => replies.pop() ?? new Promise(() => undefined));
  await renderScreen('ExpenseDetail', { expenseId: 'electricity' });
}

async function correctAmount() {
  await pressButton('Edit expense');
  await fillField('Amount', '3000');
  await pressButton('Save');
  await screen.findByText(/^Saved on this phone/);
}

async function discardExpense() {
  await pressButton('Discard expense');
  await pressButton('Discard');
  await screen.findByText('Expense discarded');
}

test('a corrected expense shows its new shares', async () => {
  await renderUnsyncedExpense();

  await correctAmount();

  expect(await screen.findAllByText('₹1,000.00')).toHaveLength(3);
});

test('a correction replaces the queued operation and keeps its time', async () => {
  await renderUnsyncedExpense();

  await correctAmount();

  expect(await getQueuedOperations()).toMatchObject([
    {
      occurredAt: ENTRY.occurredAt,
      payload: { id: 'electricity', amountPaise: 300_000, isCorrection: true },
    },
  ]);
});

test('discarding queues the deletion of a copy that the server may have', async () => {
  await renderUnsyncedExpense();

  await discardExpense();

  expect(await getQueuedOperations()).toMatchObject([
    { type: 'discard_expense', payload: { id: 'electricity' } },
  ]);
});

test('discarding a rejected expense removes its rejection', async () => {
  await renderUnsyncedExpense({ rejections: [{ entry: ENTRY, error: undefined }] });

  await discardExpense();

  expect((await readOutbox(STORAGE_KEYS)).rejections).toEqual([]);
});
