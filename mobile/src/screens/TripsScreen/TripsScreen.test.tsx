import { screen } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { pressButton } from '@/testing/interactions';
import { buildTrip, buildTripSummary, mockTrips } from '@/testing/ledgerFixtures';
import { renderTab } from '@/testing/renderApp';

test('a household without trips can start one', async () => {
  await renderTab('Trips');

  await pressButton('New trip');

  expect(await screen.findByLabelText('Trip name')).toBeOnTheScreen();
});

test("the figure is the user's net balance across trips", async () => {
  mockTrips(
    [buildTrip(), buildTrip({ id: 'coorg', name: 'Coorg' })],
    [
      buildTripSummary({ myBalancePaise: 50_000, isSettled: false }),
      buildTripSummary({ tripId: 'coorg', myBalancePaise: -20_000, isSettled: false }),
    ],
  );

  await renderTab('Trips');

  expect(await screen.findByText('₹300.00')).toBeOnTheScreen();
});

test('an ended trip with open balances is marked "To settle"', async () => {
  mockTrips([buildTrip()], [buildTripSummary({ isSettled: false })]);

  await renderTab('Trips');

  expect(await screen.findByText('To settle')).toBeOnTheScreen();
});

test('trips stay reachable when their balances fail to load', async () => {
  mockTrips();
  apiMock.onGet('/trips/summaries').reply(500);

  await renderTab('Trips');

  await screen.findByText("Couldn't load the balances");
  expect(await screen.findByRole('button', { name: /^Goa/ })).toBeOnTheScreen();
});
