import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, mockReplica } from '@/testing/apiMock';
import { fillField, pressButton, selectPickerValue } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';
import { closeSheetWith, renderReviewBill, saveAndGetExpense } from '@/testing/reviewBill';

beforeEach(() => {
  apiMock.onPost('/expenses').reply(201, {});
});

test('by default the user pays and the members split equally', async () => {
  await renderReviewBill();

  expect(await saveAndGetExpense()).toMatchObject({
    title: 'DMart',
    amountPaise: 40_800,
    payerId: 'ananya',
    splitMode: 'equal',
    shares: ['ananya', 'rohan', 'meera'].map((participantId) => ({ participantId })),
  });
});

test('an edited store and total are saved', async () => {
  await renderReviewBill();

  await fillField('Total', '400');
  await pressButton('Store: DMart');
  await fillField('Store name', 'Corner shop');
  await closeSheetWith('Done');

  expect(await saveAndGetExpense()).toMatchObject({ store: 'Corner shop', amountPaise: 40_000 });
});

test('another member can be the payer', async () => {
  await renderReviewBill();

  await pressButton('Paid by: You');
  await userEvent.press(await screen.findByRole('radio', { name: 'Rohan' }));

  expect(await saveAndGetExpense()).toMatchObject({ payerId: 'rohan' });
});

test('a bill of another type stocks nothing', async () => {
  await renderReviewBill();

  await selectPickerValue('Type', 'food_out');

  expect((await saveAndGetExpense()).lines[0]).not.toHaveProperty('addToPantry');
});

test("a trip's bill is split among the trip's participants", async () => {
  const trip = { id: 'goa', name: 'Goa', participantIds: ['ananya', 'meera'] };
  mockReplica({ trips: [trip] });
  await renderReviewBill({}, trip.id);

  expect(await saveAndGetExpense()).toMatchObject({
    tripId: 'goa',
    shares: [{ participantId: 'ananya' }, { participantId: 'meera' }],
  });
});

test.each([
  [{ totalPaise: 40_000, isReconciled: true }, 'Rows match the total'],
  [{ totalPaise: 50_000, isReconciled: false }, 'Rows are ₹92.00 short of the total'],
  [{ totalPaise: 40_000, isReconciled: false }, 'Rows are ₹8.00 over the total'],
  [{ date: null }, "We found no date, so this is today's"],
])('a bill with %j shows "%s"', async (fields, expectedText) => {
  await renderReviewBill(fields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a split by item spreads the discount in proportion', async () => {
  await renderReviewBill({ totalPaise: 20_400 });
  await userEvent.press(screen.getByRole('radio', { name: 'By item' }));

  await pressButton(/^Chicken/);
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Meera' }));
  await closeSheetWith('Done');

  expect(await saveAndGetExpense()).toMatchObject({
    splitMode: 'exact',
    shares: [{ amountPaise: 8800 }, { amountPaise: 8800 }, { amountPaise: 2800 }],
  });
});

test('Save is disabled while the percents do not total 100', async () => {
  await renderReviewBill();

  await userEvent.press(screen.getByRole('radio', { name: 'Percent' }));
  await fillField('Percent for Rohan', '90');

  expect(screen.getByRole('button', { name: 'Save ₹408.00' })).toBeDisabled();
});

test('the total of a manually entered bill is the sum of its rows', async () => {
  await renderScreen('ReviewBill', {});

  await pressButton('Add row');
  await fillField('Name', 'Jaggery');
  await fillField('Price', '45');
  await closeSheetWith('Done');

  expect(await saveAndGetExpense()).toMatchObject({
    amountPaise: 4500,
    lines: [{ name: 'Jaggery', addToPantry: true }],
  });
});

test('a duplicate can be saved anyway', async () => {
  apiMock
    .onPost('/expenses')
    .reply(({ data }) =>
      JSON.parse(data).allowDuplicate ? [201, {}] : [409, { code: 'duplicate_bill', message: '' }],
    );
  await renderReviewBill();

  await pressButton('Save ₹408.00');
  await pressButton('Save anyway');

  expect(await screen.findByText('Expense saved, 2 items added to pantry')).toBeOnTheScreen();
});

test('a failed save is repeated with the same id and edits', async () => {
  apiMock.onPost('/expenses').reply(500);
  await renderReviewBill();
  await fillField('Total', '400');
  await pressButton('Save ₹400.00');
  await screen.findByText(/^The problem is on our side/);
  apiMock.onPost('/expenses').reply(201, {});

  expect(await saveAndGetExpense()).toEqual(JSON.parse(apiMock.history.post[0].data));
});

test('leaving with edits asks first', async () => {
  await renderReviewBill();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Add Chicken to pantry' }));

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
