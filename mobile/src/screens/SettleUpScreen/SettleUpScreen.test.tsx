import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { Settlement } from '@/api/generated';
import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { HOUSEHOLD } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { mockPaymentPlan, mockTrips } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';

const OTHER_PAYMENT = { fromId: 'meera', toId: 'rohan', amountPaise: 65_194 };
const OWN_PAYMENT = { fromId: 'ananya', toId: 'rohan', amountPaise: 45_000 };
const GUEST_PAYMENT = { fromId: 'kabir', toId: 'ananya', amountPaise: 10_000 };
const SETTLEMENT: Settlement = {
  ...OTHER_PAYMENT,
  id: 'settlement',
  tripId: null,
  at: '2027-01-03T06:00:00Z',
  recordedById: 'meera',
};

function renderSettleUp({
  payments = [OTHER_PAYMENT, OWN_PAYMENT],
  tripId = undefined as string | undefined,
} = {}) {
  mockPaymentPlan(payments);
  apiMock.onGet(/^\/settlements/).reply(200, { results: [SETTLEMENT], next: null });
  apiMock.onPost('/settlements').reply(201, SETTLEMENT);
  apiMock.onDelete(/^\/settlements/).reply(204);
  return renderScreen('SettleUp', { tripId });
}

async function recordOwnPayment(amountText?: string) {
  await pressButton('Mark paid: You pay Rohan');
  if (amountText) {
    await fillField('Amount paid', amountText);
  }
  await pressButton('Record payment');
}

async function getSettlementRequests() {
  await screen.findByText('Payment recorded');
  return getRequestBodies('post', '/settlements');
}

test("the user's own payment is listed first", async () => {
  await renderSettleUp();

  const [firstPayment] = await screen.findAllByText(/ pays? /);

  expect(firstPayment).toHaveTextContent('You pay Rohan');
});

test('an empty plan says that all is settled', async () => {
  await renderSettleUp({ payments: [] });

  expect(await screen.findByText('Nobody owes anything in Flat 402.')).toBeOnTheScreen();
});

test('a failed load of the balances offers Retry', async () => {
  apiMock.onGet(/^\/balances/).reply(500);

  await renderScreen('SettleUp');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('marking a payment paid records it on its trip', async () => {
  mockTrips();
  await renderSettleUp({ tripId: 'goa' });

  await recordOwnPayment();

  expect(await getSettlementRequests()).toMatchObject([{ ...OWN_PAYMENT, tripId: 'goa' }]);
});

test('a part of a payment below ₹1 can be recorded', async () => {
  await renderSettleUp();

  await recordOwnPayment('0.33');

  expect(await getSettlementRequests()).toMatchObject([{ amountPaise: 33 }]);
});

test('an amount of zero is refused with the limits', async () => {
  await renderSettleUp();

  await recordOwnPayment('0');

  expect(await screen.findByText('Enter an amount from ₹0.01 to ₹10,00,000.00')).toBeOnTheScreen();
});

test('an amount above the debt is pointed out', async () => {
  await renderSettleUp();
  await pressButton('Mark paid: You pay Rohan');

  await fillField('Amount paid', '4500');

  expect(screen.getByText("That's ₹4,050.00 more than is owed")).toBeOnTheScreen();
});

test('closing the sheet asks before it discards a typed amount', async () => {
  await renderSettleUp();
  await pressButton('Mark paid: You pay Rohan');
  await fillField('Amount paid', '200');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the same request', async () => {
  apiMock.onPost('/settlements').networkErrorOnce();
  await renderSettleUp();
  await recordOwnPayment('200');
  await screen.findByText("You're offline");

  await pressButton('Record payment');

  const [firstRequest, secondRequest] = await getSettlementRequests();
  expect(secondRequest).toEqual(firstRequest);
});

test('a repeated settlement is recorded once its warning is confirmed', async () => {
  apiMock.onPost('/settlements').replyOnce(409, { code: 'duplicate_settlement', message: '' });
  await renderSettleUp();
  await recordOwnPayment();

  await pressButton('Record it again');

  expect(await getSettlementRequests()).toMatchObject([
    { allowDuplicate: false },
    { allowDuplicate: true },
  ]);
});

async function recordUnplannedPayment(payeeLabel: string) {
  await pressButton('Record a different payment');
  await fillField('Amount paid', '500');
  await pressButton(/^Paid to/);
  await userEvent.press(await screen.findByRole('radio', { name: payeeLabel }));
  await pressButton('Record payment');
}

test('a payment that is not in the plan can be recorded', async () => {
  await renderSettleUp();

  await recordUnplannedPayment('Meera');

  expect(await getSettlementRequests()).toMatchObject([
    { fromId: 'ananya', toId: 'meera', amountPaise: 50_000 },
  ]);
});

test('a payment to its own payer is refused', async () => {
  await renderSettleUp();

  await recordUnplannedPayment('You');

  expect(await screen.findByText('Choose someone else')).toBeOnTheScreen();
});

test('a past payment can be undone', async () => {
  await renderSettleUp();
  await pressButton(/^Meera paid Rohan/);

  await pressButton('Undo payment');

  await screen.findByText('Payment undone');
  expect(apiMock.history.delete).toMatchObject([{ url: '/settlements/settlement' }]);
});

test("a member who is not the owner cannot undo other people's payment", async () => {
  mockReplica({ household: { ...HOUSEHOLD, ownerId: 'user-rohan' } });

  await renderSettleUp();

  await screen.findByText('Meera paid Rohan');
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a payment cannot be recorded offline', async () => {
  await renderSettleUp();
  await pressButton('Mark paid: You pay Rohan');

  await act(async () => onlineManager.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Record payment' })).toBeDisabled();
});

test('a reminder has the amount and the UPI ID of the payee', async () => {
  const { shareText } = await renderSettleUp();

  await pressButton('Remind: Meera');

  expect(shareText).toHaveBeenCalledWith(
    'Hi Meera, a reminder to pay Rohan ₹651.94 for Flat 402.\nUPI ID: rohan@example',
  );
});

test('a statement names the user like everyone else', async () => {
  mockTrips();
  const { shareText } = await renderSettleUp({
    payments: [OWN_PAYMENT, GUEST_PAYMENT],
    tripId: 'goa',
  });

  await pressButton('Share statement');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'Ananya pays Rohan ₹450.00\nUPI ID: rohan@example\n\nKabir pays Ananya ₹100.00',
    ),
  );
});
