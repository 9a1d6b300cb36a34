import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { apiMock, mockReplica } from '@/testing/apiMock';
import { PARTICIPANTS } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { mockPaymentPlan } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const UPI_QUERY = 'pa=rohan@example&pn=Rohan%20Mehta&am=450.00&cu=INR&tn=Flat%20402';

async function openUpiSheet(payeeId = 'rohan') {
  mockPaymentPlan([{ fromId: 'ananya', toId: payeeId, amountPaise: 45_000 }]);
  const services = await renderScreen('SettleUp');
  await pressButton(/^Pay by UPI/);
  return services;
}

test.each([
  ['Open UPI app', 'upi://pay'],
  ['PhonePe', 'phonepe://pay'],
])('"%s" opens %s with the amount, then asks whether it was paid', async (buttonName, baseUrl) => {
  const { openPaymentApp } = await openUpiSheet();

  await pressButton(buttonName);

  await screen.findByText('Did you pay Rohan?');
  expect(openPaymentApp).toHaveBeenCalledWith(`${baseUrl}?${UPI_QUERY}`);
});

test('"Not yet" returns to the other ways to pay', async () => {
  await openUpiSheet();
  await pressButton('Open UPI app');

  await pressButton('Not yet');

  expect(await screen.findByText('Copy UPI ID')).toBeOnTheScreen();
});

test('a phone without a payment app gets an explanation', async () => {
  const { openPaymentApp } = await openUpiSheet();
  jest.mocked(openPaymentApp).mockRejectedValue(new Error('No activity handles the URL'));

  await pressButton('Open UPI app');

  expect(await screen.findByText(/^UPI app not found/)).toBeOnTheScreen();
});

test('the UPI ID can be copied', async () => {
  await openUpiSheet();

  await pressButton(/Copy UPI ID/);

  expect(setStringAsync).toHaveBeenCalledWith('rohan@example');
});

test('returning from another app asks whether it was paid', async () => {
  await openUpiSheet();
  await act(async () => focusManager.setFocused(false));

  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByText('Did you pay Rohan?')).toBeOnTheScreen();
});

test('a payee without a UPI ID can be asked for one', async () => {
  const { shareText } = await openUpiSheet('meera');

  await pressButton('Ask for their UPI ID');

  expect(shareText).toHaveBeenCalledWith(
    "Hi Meera, what's your UPI ID? I owe you ₹450.00 for Flat 402.",
  );
});

test('a payee who adds their UPI ID gets the QR code in the same sheet', async () => {
  const [ananya, ...others] = PARTICIPANTS;
  apiMock.onPatch('/me').reply(200);
  mockPaymentPlan([{ fromId: 'rohan', toId: 'ananya', amountPaise: 45_000 }]);
  await renderScreen('SettleUp');
  await pressButton('Show your QR code to Rohan');

  await pressButton('Add your UPI ID');
  await fillField('UPI ID', 'ananya@example');
  mockReplica({ cursor: 2, participants: [{ ...ananya, upiId: 'ananya@example' }, ...others] });
  await pressButton('Save');

  expect(await screen.findByLabelText('UPI QR code for this payment')).toBeOnTheScreen();
});
