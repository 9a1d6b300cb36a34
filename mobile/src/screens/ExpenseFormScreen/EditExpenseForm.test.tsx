import { screen, userEvent } from '@testing-library/react-native';

import type { Expense } from '@/api/generated';
import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { buildEditEntry, buildExpense, buildShares } from '@/testing/expenseFixtures';
import { buildParticipant, PARTICIPANTS } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

const EXPENSE_URL = '/expenses/electricity';

async function renderEditForm(fields: Partial<Expense> = {}) {
  apiMock.onGet(EXPENSE_URL).reply(200, buildExpense(fields));
  await renderScreen('ExpenseForm', { expenseId: 'electricity' });
  await screen.findByLabelText('Title');
}

/** Presses `buttonName`, and returns the body that the server accepted. */
async function saveEdit(buttonName = 'Save') {
  apiMock.onPut(EXPENSE_URL).reply(200, buildExpense());
  await pressButton(buttonName);
  await screen.findByText('Expense saved');
  return getRequestBodies('put', EXPENSE_URL).at(-1);
}

/** Changes the title to Power while Rohan changes the amount to ₹2,500. */
async function openConflictSheet() {
  await renderEditForm();
  await fillField('Title', 'Power');
  const changes = { amountPaise: 250_000 };
  apiMock
    .onGet(EXPENSE_URL)
    .reply(
      200,
      buildExpense({ ...changes, version: 2, history: [buildEditEntry('amount', changes)] }),
    );
  apiMock.onPut(EXPENSE_URL).reply(409, { code: 'edit_conflict', message: '' });
  await pressButton('Save');
  await screen.findByText('This expense has changed');
}

test('an expense among two of three members is saved with two shares', async () => {
  const shares = buildShares({ ananya: 117_000, meera: 117_000 });
  await renderEditForm({ shares });

  expect(await saveEdit()).toMatchObject({ shares });
});

test('editing the title keeps a removed member as payer and sharer', async () => {
  mockReplica({
    participants: [...PARTICIPANTS, buildParticipant('dev', 'Dev', { status: 'former' })],
  });
  const terms = { amountPaise: 101, payerId: 'dev', shares: buildShares({ dev: 51, ananya: 50 }) };
  await renderEditForm(terms);

  await fillField('Title', 'Power');

  expect(await saveEdit()).toMatchObject({ ...terms, title: 'Power' });
});

test("an edit sends no lines, so the server keeps the bill's", async () => {
  await renderEditForm({
    lines: [{ name: 'Eggs', quantity: 12, unit: 'pc', pricePaise: 9600, itemId: null }],
  });

  expect(await saveEdit()).not.toHaveProperty('lines');
});

test('deleting the last digit of 2,340 gives a valid amount', async () => {
  await renderEditForm();

  await userEvent.type(screen.getByLabelText('Amount'), '{Backspace}');

  expect(await saveEdit()).toMatchObject({ amountPaise: 23_400 });
});

test('exact shares stay editable on an expense from shared money', async () => {
  await renderEditForm({ isMoneyShared: true, splitMode: 'exact' });

  expect(screen.getByLabelText('Amount for Rohan')).toHaveDisplayValue('780.00');
});

test("a conflict shows the other member's change", async () => {
  await openConflictSheet();

  expect(screen.getByText(/Amount: ₹2,340.00 to ₹2,500.00/)).toBeOnTheScreen();
});

test('"Replace with mine" saves the edit over the newer version', async () => {
  await openConflictSheet();

  const body = await saveEdit('Replace with mine');

  expect(body).toMatchObject({ title: 'Power', amountPaise: 234_000, version: 2 });
});

test('"Keep theirs" restarts the form from the newer version', async () => {
  await openConflictSheet();

  await pressButton('Keep theirs');

  expect(await saveEdit()).toMatchObject({
    title: 'Electricity',
    amountPaise: 250_000,
    version: 2,
  });
});

test('an edit that fails offline stays in the form', async () => {
  apiMock.onPut(EXPENSE_URL).networkError();
  await renderEditForm();
  await fillField('Title', 'Power');

  await pressButton('Save');
  await screen.findByText("You're offline");

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Power');
});
