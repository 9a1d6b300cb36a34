import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildLookup, BUTTER, BUTTER_BARCODE, mockProductSearch } from '@/testing/catalogFixtures';
import { buildItem } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { getQueuedOperations, renderScreen } from '@/testing/renderApp';

beforeEach(() => mockProductSearch([]));

async function submitForm(buttonName = 'Add to pantry') {
  await pressButton(buttonName);
  await screen.findByText(/^Added /);
  return getQueuedOperations();
}

test('a scanned product is added with its name, category, pack and barcode', async () => {
  await renderScreen('AddItem', { lookup: buildLookup() });

  const [operation] = await submitForm();

  expect(operation.payload).toMatchObject({
    name: 'Amul butter',
    category: 'dairy',
    quantity: 500,
    unit: 'g',
    productId: BUTTER.id,
    barcode: BUTTER_BARCODE,
  });
});

test('a scanned pack of unknown size is counted as one piece', async () => {
  await renderScreen('AddItem', { lookup: buildLookup({ packSize: null }) });

  const [operation] = await submitForm();

  expect(operation.payload).toMatchObject({ quantity: 1, unit: 'pc' });
});

test('an unknown barcode is kept with the typed name', async () => {
  await renderScreen('AddItem', { lookup: buildLookup({ product: null, packSize: null }) });
  await fillField('Name', 'Pickle');

  const [operation] = await submitForm();

  expect(operation.payload).toMatchObject({ name: 'Pickle', barcode: BUTTER_BARCODE });
});

test('a catalog suggestion fills the form', async () => {
  mockProductSearch([BUTTER]);
  await renderScreen('AddItem', { name: 'amul buttr' });
  await pressButton(/^Amul butter/);

  const [operation] = await submitForm();

  expect(operation.payload).toMatchObject({ name: 'Amul butter', productId: BUTTER.id, unit: 'g' });
});

test('renaming a chosen suggestion drops its product', async () => {
  mockProductSearch([BUTTER]);
  await renderScreen('AddItem', { name: 'amul' });
  await pressButton(/^Amul butter/);
  await fillField('Name', 'Amul cheese');

  const [operation] = await submitForm();

  expect(operation.payload).not.toHaveProperty('productId');
});

test('an item is added offline, with its usual duration', async () => {
  await renderScreen('AddItem');
  act(() => onlineManager.setOnline(false));
  await fillField('Name', 'Pickle');
  await userEvent.press(screen.getByRole('radio', { name: '2 weeks' }));

  expect(await submitForm()).toMatchObject([
    { type: 'create_item', payload: { name: 'Pickle', usualDurationDays: 14 } },
  ]);
});

test('a chosen best-before date is saved', async () => {
  const { DatePicker } = await renderScreen('AddItem', { lookup: buildLookup() });
  await pressButton('Best before: No date');
  await act(async () => jest.mocked(DatePicker).mock.lastCall[0].onChange('2027-03-01'));

  const [operation] = await submitForm();

  expect(operation.payload).toMatchObject({ bestBeforeDate: '2027-03-01' });
});

test('a name that is already in the pantry adds stock to that item', async () => {
  mockReplica({ pantryItems: [buildItem()] });
  await renderScreen('AddItem', { name: 'eggs' });
  await fillField('Quantity', '12');

  expect(await submitForm('Add stock')).toMatchObject([
    { type: 'create_stock_event', payload: { itemId: 'eggs', kind: 'purchase', delta: 12 } },
  ]);
});

test('a product that is already in the pantry can be added separately', async () => {
  mockReplica({ pantryItems: [buildItem({ id: 'butter', name: 'Butter', unit: 'g' })] });
  await renderScreen('AddItem', { lookup: buildLookup({ itemId: 'butter' }) });

  await pressButton('Add as a separate item');

  expect(await submitForm()).toMatchObject([{ type: 'create_item' }]);
});

test('a quantity of zero gets a field message', async () => {
  await renderScreen('AddItem', { lookup: buildLookup() });
  await fillField('Quantity', '0');

  await pressButton('Add to pantry');

  expect(await screen.findByText('Enter a quantity above 0, up to 99,999')).toBeOnTheScreen();
});

test('a product photo is credited', async () => {
  apiMock.onGet(/^\/catalog\/credits/).reply(200, [{ author: 'A. Kumar', license: 'CC BY 4.0' }]);
  const product = { ...BUTTER, imageUrl: '/images/photos/products/butter.webp' };

  await renderScreen('AddItem', { lookup: buildLookup({ product }) });

  expect(
    await screen.findByRole('link', { name: 'Photo: A. Kumar · CC BY 4.0' }),
  ).toBeOnTheScreen();
});
