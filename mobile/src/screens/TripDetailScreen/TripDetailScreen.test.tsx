import { screen } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { buildExpensePage, buildExpenseRow } from '@/testing/expenseFixtures';
import { pressButton } from '@/testing/interactions';
import { mockPaymentPlan, mockTrips } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';

function renderTrip() {
  const expense = buildExpenseRow({ tripId: 'goa', title: 'Scooter hire', payerId: 'kabir' });
  mockTrips();
  mockPaymentPlan([{ fromId: 'ananya', toId: 'kabir', amountPaise: 78_000 }]);
  apiMock.onGet(/^\/expenses\?tripId=goa/).reply(200, buildExpensePage([expense]));
  return renderScreen('TripDetail', { tripId: 'goa' });
}

test("the trip's own expenses are listed", async () => {
  await renderTrip();

  expect(await screen.findByText('Scooter hire')).toBeOnTheScreen();
});

test('Settle Up opens for the trip', async () => {
  await renderTrip();

  await pressButton('Settle Up');

  expect(await screen.findByText('1 payment settles everyone on this trip')).toBeOnTheScreen();
});

test('a trip that someone else deleted says so', async () => {
  await renderScreen('TripDetail', { tripId: 'goa' });

  expect(await screen.findByText('This trip was deleted')).toBeOnTheScreen();
});
