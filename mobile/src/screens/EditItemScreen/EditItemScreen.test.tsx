import { screen } from '@testing-library/react-native';

import { mockReplica } from '@/testing/apiMock';
import { buildItem } from '@/testing/fixtures';
import { fillField, pressButton, selectPickerValue } from '@/testing/interactions';
import { getQueuedOperations, renderScreen } from '@/testing/renderApp';

const RICE = buildItem({ id: 'rice', name: 'Rice', quantity: 1.5, unit: 'kg', lowThreshold: 0.5 });

beforeEach(async () => {
  mockReplica({ pantryItems: [RICE] });
  await renderScreen('EditItem', { itemId: RICE.id });
});

async function saveAndGetPayloads() {
  await pressButton('Save');
  await screen.findByText('Changes saved');
  return (await getQueuedOperations()).map((operation) => operation.payload);
}

test('only the changed field is sent', async () => {
  await fillField('Name', 'Basmati rice');

  expect(await saveAndGetPayloads()).toEqual([{ id: 'rice', name: 'Basmati rice' }]);
});

test('a changed quantity is a correction', async () => {
  await fillField('Quantity', '0');

  expect(await saveAndGetPayloads()).toMatchObject([
    { itemId: 'rice', kind: 'correction', countedQuantity: 0, unit: 'kg' },
  ]);
});

test('a new unit converts the displayed amounts', async () => {
  await selectPickerValue('Unit', 'g');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1500');
  expect(screen.getByLabelText('Low at')).toHaveDisplayValue('500');
});

test('a new unit alone is not a correction', async () => {
  await selectPickerValue('Unit', 'g');

  expect(await saveAndGetPayloads()).toEqual([{ id: 'rice', unit: 'g' }]);
});

test('a unit of another dimension is refused with the reason', async () => {
  await selectPickerValue('Unit', 'l');

  await pressButton('Save');

  expect(screen.getByText("Rice is kept in kg, which can't be converted to L")).toBeOnTheScreen();
  expect(await getQueuedOperations()).toEqual([]);
});

test('pieces require a pack size', async () => {
  await selectPickerValue('Unit', 'pc');

  await pressButton('Save');

  expect(await screen.findByText('Enter how much one piece holds')).toBeOnTheScreen();
});

test('the pack size is sent with the change to pieces', async () => {
  await selectPickerValue('Unit', 'pc');
  await fillField('Size of one piece', '500');

  expect(await saveAndGetPayloads()).toEqual([
    { id: 'rice', unit: 'pc', packSize: { quantity: 500, unit: 'g' } },
  ]);
});
