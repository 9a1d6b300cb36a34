import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { apiMock } from '@/testing/apiMock';
import { buildExtractedBill } from '@/testing/billFixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => 'sugar 2kg 92' }));

beforeEach(async () => {
  apiMock.onPost('/bills/extract').reply(200, buildExtractedBill());
  await renderScreen('BillText', {});
  await fillField('Bill text', 'rice 5kg 300');
});

test('the text is sent for extraction', async () => {
  await pressButton('Review Bill');
  await screen.findByRole('heading', { name: 'Review Bill' });

  expect(apiMock.history.post[0].data.getAll('text')).toEqual(['rice 5kg 300']);
});

test('Paste appends the clipboard on a new line', async () => {
  await pressButton('Paste');

  expect(screen.getByLabelText('Bill text')).toHaveProp('value', 'rice 5kg 300\nsugar 2kg 92');
});

test('unreadable text is kept for correction', async () => {
  apiMock.onPost('/bills/extract').reply(422, { code: 'unreadable_bill', message: 'No items.' });
  await pressButton('Review Bill');

  await pressButton('Retry');

  expect(screen.getByLabelText('Bill text')).toHaveDisplayValue('rice 5kg 300');
});

test('leaving with text asks first', async () => {
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving the bill closes the text screen too', async () => {
  apiMock.onPost('/expenses').reply(201, {});
  await pressButton('Review Bill');

  await pressButton('Save ₹408.00');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Pantry'));
});
