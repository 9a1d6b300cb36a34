import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { createMockCamera, emitBarcodeReads } from '@/testing/camera';
import { buildLookup, BUTTER_BARCODE } from '@/testing/catalogFixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

const LOOKUP_URL = /^\/pantry\/lookup/;

function getLookupUrls() {
  return apiMock.history.get.map(({ url }) => url).filter((url) => LOOKUP_URL.test(url));
}

beforeEach(() => {
  apiMock.onGet(LOOKUP_URL).reply(200, buildLookup());
});

test('only a code that is read twice in a row is looked up', async () => {
  await renderScreen('ScanBarcode');

  await emitBarcodeReads('036000291452', BUTTER_BARCODE, BUTTER_BARCODE, BUTTER_BARCODE);
  await screen.findByDisplayValue('Amul butter');

  expect(getLookupUrls()).toEqual([`/pantry/lookup?barcode=${BUTTER_BARCODE}`]);
});

test('a typed code works with the camera denied', async () => {
  const services = { camera: createMockCamera({ isGranted: false }) };
  await renderScreen('ScanBarcode', undefined, { services });

  await pressButton('Type the code instead');
  await fillField('Barcode', BUTTER_BARCODE);
  await pressButton('Look up');

  expect(await screen.findByDisplayValue('Amul butter')).toBeOnTheScreen();
});

test('a bad check digit is rejected with a message', async () => {
  apiMock.onGet(LOOKUP_URL).reply(422, { code: 'invalid', message: '' });
  await renderScreen('ScanBarcode');

  await pressButton('Type the code instead');
  await fillField('Barcode', '8901262010017');
  await pressButton('Look up');

  expect(await screen.findByText(/^That barcode doesn't look right/)).toBeOnTheScreen();
});

test('a failed lookup is not repeated while the code stays in view', async () => {
  apiMock.onGet(LOOKUP_URL).reply(500);
  await renderScreen('ScanBarcode');
  await emitBarcodeReads(BUTTER_BARCODE, BUTTER_BARCODE);
  await screen.findByText('Tap to scan again');

  await emitBarcodeReads(BUTTER_BARCODE, BUTTER_BARCODE);
  await screen.findByText('Tap to scan again');

  expect(getLookupUrls()).toHaveLength(1);
});

test('the scanner says when it is offline', async () => {
  await renderScreen('ScanBarcode');

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
