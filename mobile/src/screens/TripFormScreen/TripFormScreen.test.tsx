import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@/testing/apiMock';
import { fillField, pressButton } from '@/testing/interactions';
import { buildTrip, buildTripSummary, mockTrips } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';

const GUEST_FIELD = 'Add a guest by name';

beforeEach(() => {
  mockTrips();
  apiMock.onPost('/trips').reply(201, buildTrip());
  apiMock.onPut('/trips/goa').reply(200, buildTrip());
});

async function renderNewTrip() {
  await renderScreen('TripForm');
  await fillField('Trip name', 'Munnar');
}

async function saveAndGetRequest() {
  await pressButton(/^(Create trip|Save)/);
  await waitFor(() => expect(screen.queryAllByLabelText('Trip name').length).toBe(0));
  return getRequestBodies('post', '/trips')[0] ?? getRequestBodies('put', '/trips/goa')[0];
}

test('a new trip has the selected members and the added guests', async () => {
  await renderNewTrip();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Rohan' }));
  await fillField(GUEST_FIELD, 'Zoya');
  await pressButton('Add');

  const request = await saveAndGetRequest();

  expect(request).toMatchObject({ participantIds: ['ananya', 'meera'], guestNames: ['Zoya'] });
});

test('a guest who is typed but not added is saved too', async () => {
  await renderNewTrip();

  await fillField(GUEST_FIELD, ' Zoya ');

  expect(await saveAndGetRequest()).toMatchObject({ guestNames: ['Zoya'] });
});

test('a start date after the end date moves the end date', async () => {
  await renderNewTrip();

  fireEvent(screen.UNSAFE_getByProps({ title: 'Start date' }), 'change', '2090-03-19');

  expect(await screen.findByRole('button', { name: 'End date: 19 Mar 2090' })).toBeOnTheScreen();
});

test('a failed save shows its cause and keeps the form', async () => {
  apiMock.onPost('/trips').networkError();
  await renderNewTrip();

  await pressButton('Create trip for 3');

  await screen.findByText("You're offline");
  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Munnar');
});

test('closing the form asks before it discards a typed name', async () => {
  await renderNewTrip();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a second guest of the same name is refused', async () => {
  await renderScreen('TripForm', { tripId: 'goa' });
  await fillField(GUEST_FIELD, 'kabir');

  await pressButton('Add');

  expect(await screen.findByText(/^Kabir is already on this trip/)).toBeOnTheScreen();
});

test('a guest who is removed and typed again keeps their id', async () => {
  await renderScreen('TripForm', { tripId: 'goa' });
  await pressButton('Remove Kabir');

  await fillField(GUEST_FIELD, 'Kabir');

  expect(await saveAndGetRequest()).toMatchObject({
    participantIds: ['ananya', 'rohan', 'kabir'],
    guestNames: [],
  });
});

test('a trip without expenses can be deleted', async () => {
  apiMock.onDelete('/trips/goa').reply(204);
  await renderScreen('TripForm', { tripId: 'goa' });
  await pressButton('Delete trip');

  await pressButton('Delete');

  expect(await screen.findByText('Trip deleted')).toBeOnTheScreen();
});

test('a trip with expenses has a reason in place of the delete button', async () => {
  mockTrips([buildTrip()], [buildTripSummary({ expenseCount: 4 })]);

  await renderScreen('TripForm', { tripId: 'goa' });

  await screen.findByText("A trip with expenses or payments can't be deleted");
  expect(screen.queryByRole('button', { name: 'Delete trip' })).not.toBeOnTheScreen();
});
