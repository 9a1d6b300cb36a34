import { screen, userEvent } from '@testing-library/react-native';

import type { CreateExpenseRequest } from '@/api/generated';
import { getStorageKeys } from '@/lib/storage';
import type { OutboxEntry } from '@/sync/outbox';
import { readOutbox, writeOutbox } from '@/sync/syncStorage';
import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import {
  buildExpense,
  buildExpensePage,
  buildExpenseRow,
  buildShares,
} from '@/testing/expenseFixtures';
import { buildParticipant, HOUSEHOLD, PARTICIPANTS, SESSION } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

const STORAGE_KEYS = getStorageKeys(SESSION.userId, HOUSEHOLD.id);
const UNSTOCKED_LINE = { name: 'Eggs', quantity: 12, unit: 'pc', pricePaise: 9600 } as const;
const STOCKED_LINE = { ...UNSTOCKED_LINE, addToPantry: true, itemId: 'eggs' };

async function renderRejectedExpense(fields: Partial<CreateExpenseRequest> = {}) {
  const entry: OutboxEntry = {
    id: 'operation',
    type: 'create_expense',
    occurredAt: '2027-01-14T06:00:00Z',
    subject: { name: 'Electricity' },
    payload: { ...buildExpense(), ...fields },
  };
  await writeOutbox(STORAGE_KEYS, { outbox: [], rejections: [{ entry, error: undefined }] });
  await renderScreen('ExpenseForm', { rejectedOperationId: entry.id });
}

/** Presses `buttonName`, and returns the body that the server accepted. */
async function saveExpense(buttonName = 'Save') {
  apiMock.onPost('/expenses').reply(201, buildExpense());
  await pressButton(buttonName);
  await screen.findByText('Expense saved');
  return getRequestBodies('post', '/expenses').at(-1);
}

async function openDuplicateSheet() {
  apiMock.onPost('/expenses').reply(409, { code: 'duplicate_bill', message: '' });
  apiMock
    .onGet(/q=BESCOM/)
    .reply(200, buildExpensePage([buildExpenseRow({ createdById: 'rohan' })]));
  await renderRejectedExpense({ store: 'BESCOM' });
  await pressButton('Save');
  await screen.findByText('This bill may already be saved');
}

test('saving a rejected expense removes the rejection', async () => {
  await renderRejectedExpense();

  await saveExpense();

  expect((await readOutbox(STORAGE_KEYS)).rejections).toEqual([]);
});

test('a rejected bill keeps its lines', async () => {
  await renderRejectedExpense({ lines: [STOCKED_LINE] });

  expect((await saveExpense()).lines).toEqual([STOCKED_LINE]);
});

test('a rejected bill can be saved without changing the pantry', async () => {
  await renderRejectedExpense({ lines: [STOCKED_LINE] });

  await userEvent.press(screen.getByRole('switch', { name: 'Add 1 item to the pantry' }));

  expect((await saveExpense()).lines).toEqual([UNSTOCKED_LINE]);
});

test('a sharer who has since left disables Save, and is named', async () => {
  mockReplica({
    participants: [...PARTICIPANTS, buildParticipant('dev', 'Dev', { status: 'former' })],
  });

  await renderRejectedExpense({ shares: buildShares({ ananya: 117_000, dev: 117_000 }) });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/^Dev has left/)).toBeOnTheScreen();
});

test('the expense of a deleted trip is saved to the household', async () => {
  await renderRejectedExpense({ tripId: 'deleted-trip' });

  expect(screen.getByText(/^Its trip was deleted/)).toBeOnTheScreen();
  expect(await saveExpense()).not.toHaveProperty('tripId');
});

test('the duplicate warning shows the earlier bill', async () => {
  await openDuplicateSheet();

  expect(await screen.findByText(/Added by Rohan/)).toBeOnTheScreen();
});

test('"Save anyway" allows the duplicate', async () => {
  await openDuplicateSheet();

  expect(await saveExpense('Save anyway')).toMatchObject({ allowDuplicate: true });
});
