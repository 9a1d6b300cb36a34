import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { buildExpense, buildShares } from '@/testing/expenseFixtures';
import { buildParticipant, HOUSEHOLD, PARTICIPANTS } from '@/testing/fixtures';
import { fillField, pressButton, selectPickerValue } from '@/testing/interactions';
import { buildTrip, GUEST, mockTrips } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';

async function renderFilledForm({
  amountText = '100',
  tripId,
}: { amountText?: string; tripId?: string } = {}) {
  await renderScreen('ExpenseForm', { tripId });
  await fillField('Amount', amountText);
  await fillField('Title', 'Chai');
}

async function enterShares(mode: 'Exact' | 'Percent', texts: string[]) {
  await userEvent.press(screen.getByRole('radio', { name: mode }));
  for (const [index, input] of screen.getAllByLabelText(/^(Amount|Percent) for/).entries()) {
    await userEvent.paste(input, texts[index]);
  }
}

/** Presses Save, and returns the body that was posted. */
async function saveExpense() {
  await pressButton('Save');
  await screen.findByText('Expense saved');
  return getRequestBodies('post', '/expenses').at(-1);
}

beforeEach(() => {
  apiMock.onPost('/expenses').reply(201, buildExpense());
});

test('by default the user pays, and current members share equally', async () => {
  mockReplica({
    participants: [...PARTICIPANTS, buildParticipant('dev', 'Dev', { status: 'former' })],
  });
  await renderFilledForm();

  expect(await saveExpense()).toMatchObject({
    payerId: 'ananya',
    splitMode: 'equal',
    shares: buildShares({ ananya: 3334, rohan: 3333, meera: 3333 }),
  });
});

test.each([
  ['1,00,000.50', 10_000_050],
  ['₹ 1,250', 125_000],
  ['Rs. 40/-', 4000],
])('the pasted amount %s is saved as %i paise', async (amountText, amountPaise) => {
  await renderFilledForm({ amountText });

  expect(await saveExpense()).toMatchObject({ amountPaise });
});

test.each(['0.99', '1000000.01'])(
  'the amount %s gets a message with the range',
  async (amountText) => {
    await renderFilledForm({ amountText });

    await pressButton('Save');

    expect(
      await screen.findByText('Enter an amount from ₹1.00 to ₹10,00,000.00'),
    ).toBeOnTheScreen();
  },
);

test('the type follows the title', async () => {
  await renderFilledForm();

  expect(await saveExpense()).toMatchObject({ title: 'Chai', type: 'food_out' });
});

test('a chosen type no longer follows the title', async () => {
  await renderFilledForm();

  await selectPickerValue('Type', 'groceries');
  await fillField('Title', 'Coffee');

  expect(await saveExpense()).toMatchObject({ type: 'groceries' });
});

test('"Split the rest equally" fills the blank shares', async () => {
  await renderFilledForm();
  await enterShares('Exact', ['40', '', '']);

  await pressButton('Split the rest equally');

  expect((await saveExpense()).shares).toEqual(
    buildShares({ ananya: 4000, rohan: 3000, meera: 3000 }),
  );
});

test('five people can be unticked at once', async () => {
  mockReplica({
    participants: [...PARTICIPANTS, buildParticipant('dev', 'Dev'), buildParticipant('om', 'Om')],
  });
  await renderFilledForm();

  await pressButton('Untick everyone');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
});

test('the chosen payer is saved', async () => {
  await renderFilledForm();

  await pressButton('Paid by: You');
  await userEvent.press(await screen.findByRole('radio', { name: 'Rohan' }));

  expect(await saveExpense()).toMatchObject({ payerId: 'rohan' });
});

test("unticking a person updates the others' shares", async () => {
  await renderFilledForm();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Meera' }));

  expect(screen.getByRole('checkbox', { name: 'Rohan' })).toHaveTextContent(/₹50.00/);
});

test('₹1.01 split 0, 50 and 50 percent gives 0, 51 and 50 paise', async () => {
  await renderFilledForm({ amountText: '1.01' });

  await enterShares('Percent', ['0', '50', '50']);

  expect((await saveExpense()).shares).toMatchObject([
    { basisPoints: 0, amountPaise: 0 },
    { basisPoints: 5000, amountPaise: 51 },
    { basisPoints: 5000, amountPaise: 50 },
  ]);
});

test.each<['Exact' | 'Percent', string[], string]>([
  ['Exact', ['33.33', '33.33', '33.33'], '₹0.01 left'],
  ['Exact', ['50', '50', '1'], '₹1.00 over'],
  ['Percent', ['40', '30', '20'], 'Percents must total 100'],
])('₹100 as %s %j disables Save with "%s"', async (mode, texts, reason) => {
  await renderFilledForm();

  await enterShares(mode, texts);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test("a trip's expense is shared by its members and guests, despite shared money", async () => {
  mockReplica({
    household: { ...HOUSEHOLD, isMoneyShared: true },
    participants: [...PARTICIPANTS, GUEST],
    trips: [buildTrip({ participantIds: ['ananya', GUEST.id] })],
  });

  await renderFilledForm({ tripId: 'goa' });

  expect(await saveExpense()).toMatchObject({
    tripId: 'goa',
    shares: buildShares({ ananya: 5000, kabir: 5000 }),
  });
});

test('with shared money, a note replaces the split', async () => {
  mockReplica({ household: { ...HOUSEHOLD, isMoneyShared: true } });

  await renderScreen('ExpenseForm');

  expect(screen.getByText('Paid from shared money')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Equal' })).toBeNull();
});

test('closing a filled form asks first', async () => {
  await renderFilledForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("the camera button scans a bill for the form's trip", async () => {
  mockTrips();
  await renderScreen('ExpenseForm', { tripId: 'goa' });

  await pressButton('Scan the bill instead');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ScanBill',
      params: { tripId: 'goa' },
    }),
  );
});
