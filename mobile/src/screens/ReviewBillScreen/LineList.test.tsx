import { screen, userEvent } from '@testing-library/react-native';
import times from 'lodash/times';

import type { ExtractedLine } from '@/api/generated';
import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildExtractedLine } from '@/testing/billFixtures';
import { BUTTER, mockProductSearch } from '@/testing/catalogFixtures';
import { buildItem } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { closeSheetWith, renderReviewBill, saveAndGetExpense } from '@/testing/reviewBill';
import { trackRowRenders } from '@/testing/rowRenders';

const DAL_ITEM = buildItem({
  id: 'dal',
  name: 'Dal',
  quantity: 1.5,
  unit: 'kg',
  lastStockEventAt: '2027-01-04T12:00:00Z',
});
const DAL_MATCH = { itemId: DAL_ITEM.id, itemName: DAL_ITEM.name };

beforeEach(() => {
  apiMock.onPost('/expenses').reply(201, {});
  mockReplica({ pantryItems: [DAL_ITEM] });
});

function renderSingleLine(fields: Partial<ExtractedLine>) {
  return renderReviewBill({ lines: [buildExtractedLine(fields)] });
}

async function saveAndGetLines() {
  return (await saveAndGetExpense()).lines;
}

test('an unticked row is saved without being stocked', async () => {
  await renderReviewBill();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Add Chicken to pantry' }));

  expect((await saveAndGetLines()).map((line) => line.addToPantry)).toEqual([true, undefined]);
});

test('a low-confidence row is marked, and its corrected price is saved', async () => {
  await renderSingleLine({ isLowConfidence: true });

  await pressButton(/Check price/);
  await fillField('Price', '186');
  await closeSheetWith('Done');

  expect(await saveAndGetLines()).toMatchObject([{ pricePaise: 18_600 }]);
});

test('a removed row is not saved', async () => {
  await renderReviewBill();

  await pressButton(/^Toor dal/);
  await closeSheetWith('Remove');

  expect(await saveAndGetLines()).toMatchObject([{ name: 'Chicken' }]);
});

test('Undo restores a removed row at its index', async () => {
  await renderReviewBill();
  await pressButton(/^Toor dal/);
  await closeSheetWith('Remove');

  await pressButton('Undo');

  expect(await saveAndGetLines()).toMatchObject([{ name: 'Toor dal' }, { name: 'Chicken' }]);
});

test('closing an edited row asks first', async () => {
  await renderReviewBill();
  await pressButton(/^Toor dal/);
  await fillField('Price', '186');

  await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a picked product is saved with the printed text that it corrects', async () => {
  mockProductSearch([BUTTER]);
  await renderSingleLine({ name: 'AML BTR', productId: null, productName: null });

  await pressButton(/Pick product/);
  await pressButton(/^No product picked/);
  await pressButton(/^Amul butter/);
  await closeSheetWith('Done');

  expect(await saveAndGetLines()).toMatchObject([{ productId: BUTTER.id, printedText: 'AML BTR' }]);
});

test.each([
  ["on the bill's date is preselected", '2027-01-05', 'event'],
  ['on another day is only offered', '2027-01-04', null],
])('a cart purchase %s', async (_description, date, expectedId) => {
  const cartPurchase = { stockEventId: 'event', quantity: 1, unit: 'kg', date } as const;
  await renderSingleLine({ ...DAL_MATCH, cartPurchase });
  await screen.findByRole('button', { name: /Already added/ });

  expect(await saveAndGetLines()).toMatchObject([{ cartPurchaseId: expectedId }]);
});

test('old stock can be marked finished', async () => {
  await renderSingleLine(DAL_MATCH);

  await pressButton(/^Old stock finished/);
  await closeSheetWith('All finished');

  expect(await saveAndGetLines()).toMatchObject([{ isOldStockFinished: true }]);
});

describe('with old stock that was bought a month before the bill', () => {
  beforeEach(async () => {
    mockReplica({ pantryItems: [{ ...DAL_ITEM, lastPurchaseDate: '2026-12-05' }] });
    await renderSingleLine(DAL_MATCH);
  });

  test('it is preselected as finished', async () => {
    expect(await saveAndGetLines()).toMatchObject([{ isOldStockFinished: true }]);
  });

  test('it can be kept', async () => {
    await pressButton(/^Old stock finished/);
    await closeSheetWith('Keep all');

    expect(await saveAndGetLines()).toMatchObject([{ isOldStockFinished: false }]);
  });
});

test('Save asks for the pack size of pieces of an item that is kept by weight', async () => {
  await renderSingleLine({ ...DAL_MATCH, quantity: 2, unit: 'pc' });

  await pressButton(/^Save ₹/);
  await screen.findByText('Enter how much one piece holds');
  await fillField('Size of one piece', '500');
  await closeSheetWith('Done');

  expect(await saveAndGetLines()).toMatchObject([{ packSize: { quantity: 500, unit: 'g' } }]);
});

test('a 422 shows on its row', async () => {
  const fields = { 'lines.1.unit': ['Too large.'] };
  apiMock.onPost('/expenses').reply(422, { code: 'quantity_out_of_range', message: '', fields });
  await renderReviewBill();

  await pressButton(/^Save ₹/);

  expect(await screen.findByRole('button', { name: /Too large/ })).toHaveTextContent(/Chicken/);
});

describe('with sixty rows', () => {
  const takeRenderedTitles = trackRowRenders();

  function takeProductTitles() {
    return takeRenderedTitles().filter((title) => title.startsWith('Product '));
  }

  beforeEach(async () => {
    const lines = times(60, (index) => buildExtractedLine({ productName: `Product ${index}` }));
    await renderReviewBill({ lines });
  });

  test('only the rows near the viewport are rendered', () => {
    const titles = takeProductTitles();

    expect(titles).toContain('Product 0');
    expect(titles).not.toContain('Product 30');
  });

  test('ticking a row renders only that row', async () => {
    takeRenderedTitles();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Add Product 3 to pantry' }));

    expect(takeProductTitles()).toEqual(['Product 3']);
  });

  test('typing the total renders no row', async () => {
    takeRenderedTitles();

    await fillField('Total', '999');

    expect(takeProductTitles()).toEqual([]);
  });
});
