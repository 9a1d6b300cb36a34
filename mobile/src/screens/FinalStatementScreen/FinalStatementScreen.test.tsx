import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { buildRecurringExpense, buildShares } from '@/testing/expenseFixtures';
import { PARTICIPANTS } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { mockOpenLedgers, mockPaymentPlan } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';

const [ANANYA, ROHAN, MEERA] = PARTICIPANTS;

beforeEach(mockOpenLedgers);

async function openStatement(buttonName: string | RegExp = 'Remove Meera Iyer') {
  const services = await renderScreen('Household');
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Share statement', disabled: false });
  return services;
}

test('the figure is the net of the household and trip balances', async () => {
  await openStatement();

  expect(screen.getByText('Meera owes')).toBeOnTheScreen();
  expect(screen.getByText('₹551.94')).toBeOnTheScreen();
});

test('balances that cancel out are not called settled', async () => {
  mockPaymentPlan([{ fromId: 'meera', toId: 'rohan', amountPaise: 10_000 }], '/balances');

  await openStatement();

  expect(screen.getByText('These payments cancel out')).toBeOnTheScreen();
});

test("the shared text has only that member's payments, by ledger", async () => {
  const { shareText } = await openStatement();

  await pressButton('Share statement');

  const [text] = jest.mocked(shareText).mock.lastCall;
  expect(text.split('\n\n').slice(1)).toEqual([
    'Flat 402\nMeera pays Rohan ₹651.94\nUPI ID: rohan@example',
    'Goa\nAnanya pays Meera ₹100.00',
  ]);
});

test('only the recurring bills that name the member are listed', async () => {
  const shares = buildShares({ ananya: 3_000_000 });
  const results = [
    buildRecurringExpense(),
    buildRecurringExpense({ id: 'gym', title: 'Gym', shares }),
  ];
  apiMock.onGet('/recurring-expenses').reply(200, { results });

  await openStatement();

  await screen.findByText('Rent');
  expect(screen.queryByText('Gym')).not.toBeOnTheScreen();
});

test('a trip whose balances fail to load is an error, not a settled trip', async () => {
  apiMock.onGet('/balances?tripId=goa').reply(500);

  await renderScreen('FinalStatement', { participantId: 'ananya' });

  expect(await screen.findByText("Couldn't load the balances")).toBeOnTheScreen();
});

test('a member with an open balance can be removed', async () => {
  apiMock.onDelete('/households/members/user-meera').reply(204);
  await openStatement();

  await pressButton('Remove from household');
  await pressButton('Remove');

  expect(await screen.findByText('Meera was removed')).toBeOnTheScreen();
});

test('the statement of a member who has moved out offers no removal', async () => {
  mockReplica({ participants: [ANANYA, ROHAN, { ...MEERA, status: 'former' }] });

  await openStatement(/^Meera Iyer/);

  expect(screen.queryByRole('button', { name: 'Remove from household' })).not.toBeOnTheScreen();
});

test('an owner who leaves names the chosen successor', async () => {
  apiMock.onPost('/households/leave').reply(204);
  await openStatement(/Leave household/);

  await pressButton('Leave household');
  await pressButton('Change');
  await userEvent.press(screen.getByRole('radio', { name: 'Meera Iyer' }));
  await pressButton('Leave');

  await screen.findByText('Set up your household');
  expect(getRequestBodies('post', '/households/leave')).toEqual([{ successorId: 'user-meera' }]);
});

test('the only member is told that leaving deletes the household', async () => {
  mockReplica({ participants: [ANANYA] });
  await openStatement(/Leave household/);

  await pressButton('Leave household');

  expect(screen.getByText('Flat 402 will be deleted too')).toBeOnTheScreen();
});
