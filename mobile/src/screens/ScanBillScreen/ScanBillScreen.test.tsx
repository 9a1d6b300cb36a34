import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import type { LocalFile, Services } from '@/services/types';
import { apiMock } from '@/testing/apiMock';
import { buildExtractedBill } from '@/testing/billFixtures';
import { buildImageFile, createMockCamera } from '@/testing/camera';
import { pressButton } from '@/testing/interactions';
import { renderApp, renderScreen } from '@/testing/renderApp';
import { createMockServices } from '@/testing/services';

const PDF_FILE = { uri: 'invoice', name: 'invoice.pdf', mimeType: 'application/pdf' };

let services: Services;

beforeEach(() => {
  services = createMockServices();
  apiMock.onPost('/bills/extract').reply(200, buildExtractedBill());
});

function renderScanBill() {
  return renderScreen('ScanBill', undefined, { services });
}

function startAppWithShare(...files: LocalFile[]) {
  jest.mocked(services.incomingShares.takeFiles).mockResolvedValueOnce(files);
  return renderApp({ services });
}

function mockRefusal(reason: string) {
  const body = { code: 'unreadable_bill', reason, message: 'The message of the server' };
  apiMock.onPost('/bills/extract').reply(422, body);
}

function findReviewBill() {
  return screen.findByRole('heading', { name: 'Review Bill' });
}

function getUploadedParts() {
  const { calls } = jest.mocked(services.files.appendToFormData).mock;
  return calls.map(([, fieldName, file]) => `${fieldName}=${file.uri}`);
}

function getDeletedUris() {
  return jest.mocked(services.files.deleteFile).mock.calls.flat().sort();
}

test('a photo is resized and sent once', async () => {
  await renderScanBill();

  await pressButton('Take photo');
  await findReviewBill();

  expect(getUploadedParts()).toEqual(['pages=resized-photo-1']);
});

test('the parts of a long bill are sent in order, without a retaken one', async () => {
  await renderScanBill();
  await pressButton('Long bill? Take it in parts');

  for (const name of ['Take photo', 'Take photo', 'Retake', 'Take photo', 'Read 2 photos']) {
    await pressButton(name);
  }
  await findReviewBill();

  expect(getUploadedParts()).toEqual(['pages=resized-photo-1', 'pages=resized-photo-3']);
});

test('the strips of a long screenshot are sent as continuous', async () => {
  jest
    .mocked(services.images.renderStrips)
    .mockResolvedValue(['top', 'bottom'].map(buildImageFile));
  await renderScanBill();

  await pressButton('Gallery');
  await findReviewBill();

  expect(apiMock.history.post[0].data.getAll('isContinuous')).toEqual(['true']);
});

test('the torch button lights the torch', async () => {
  await renderScanBill();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

test('a chosen PDF is sent along with its rendered pages', async () => {
  jest.mocked(services.files.pickDocument).mockResolvedValue(PDF_FILE);
  await renderScanBill();

  await pressButton('PDF or text');
  await pressButton(/^Choose a PDF/);
  await findReviewBill();

  expect(getUploadedParts()).toEqual(['pages=pdf-page', 'pdfFile=invoice']);
});

test('a PDF above the upload limit is sent as its pages only', async () => {
  services.files.getByteCount = async (uri) => (uri === PDF_FILE.uri ? 20_000_000 : 1000);

  await startAppWithShare(PDF_FILE);
  await findReviewBill();

  expect(getUploadedParts()).toEqual(['pages=pdf-page']);
});

test('an image shared at a cold start is read without asking for the camera', async () => {
  await startAppWithShare(buildImageFile('shared'));

  await findReviewBill();

  expect(services.camera.requestPermission).not.toHaveBeenCalled();
});

test('a share is not taken while signed out', async () => {
  await renderApp({ services, session: null });

  expect(services.incomingShares.takeFiles).not.toHaveBeenCalled();
});

test('a file that does not decode is refused with its cause', async () => {
  jest.mocked(services.images.renderStrips).mockRejectedValue(new Error('Decoding failed'));

  await startAppWithShare(buildImageFile('shared'));

  expect(await screen.findByText(/isn't a picture or a PDF/)).toBeOnTheScreen();
});

test.each([
  ['locked_pdf', /^This PDF is locked/],
  ['unknown_reason', 'The message of the server'],
])('the refusal %s is shown as %s', async (reason, expectedText) => {
  mockRefusal(reason);

  await startAppWithShare(PDF_FILE);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("Retry returns to the camera when the server can't read the photo", async () => {
  mockRefusal('blank_page');
  await renderScanBill();
  await pressButton('Take photo');
  await screen.findByText(/^This page is blank/);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('the upload has a timeout of 30 s', async () => {
  await startAppWithShare(PDF_FILE);
  await findReviewBill();

  expect(apiMock.history.post[0].timeout).toBe(30_000);
});

test('Retry sends the same photo again after a timeout', async () => {
  apiMock.onPost('/bills/extract').timeout();
  await renderScanBill();
  await pressButton('Take photo');
  await screen.findByText("Couldn't read this bill");
  apiMock.onPost('/bills/extract').reply(200, buildExtractedBill());

  await pressButton('Retry');
  await findReviewBill();

  expect(getUploadedParts()).toEqual(['pages=resized-photo-1', 'pages=resized-photo-1']);
});

test('a network error with a connection is a failure, not the offline notice', async () => {
  apiMock.onPost('/bills/extract').networkError();
  await renderScanBill();

  await pressButton('Take photo');

  expect(await screen.findByText("Couldn't read this bill")).toBeOnTheScreen();
});

test('offline, Enter Manually opens a blank bill', async () => {
  await renderScanBill();
  act(() => onlineManager.setOnline(false));

  await pressButton('Enter Manually');

  expect(await screen.findByText(/^No rows yet/)).toBeOnTheScreen();
});

describe('every copy of the photo is deleted', () => {
  const ALL_COPIES = ['photo-1', 'resized-photo-1'];

  test('after a cancel', async () => {
    const waitForAbort = ({ signal }) =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve([200, {}])));
    apiMock.onPost('/bills/extract').reply(waitForAbort);
    await renderScanBill();
    await pressButton('Take photo');
    await screen.findByRole('progressbar', { name: 'Sending it' });

    await pressButton('Cancel');

    await waitFor(() => expect(getDeletedUris()).toEqual(ALL_COPIES));
  });

  test.each([
    ['a save', 'Save ₹408.00'],
    ['a discard', 'Close'],
  ])('after %s', async (_action, buttonName) => {
    apiMock.onPost('/expenses').reply(201, {});
    await renderScanBill();
    await pressButton('Take photo');
    await findReviewBill();

    await pressButton(buttonName);

    await waitFor(() => expect(getDeletedUris()).toEqual(ALL_COPIES));
  });
});

describe('with the camera denied', () => {
  beforeEach(() => {
    services.camera = createMockCamera({ isGranted: false });
  });

  test('the gallery still works', async () => {
    await renderScanBill();

    await pressButton('Choose from gallery');

    expect(await findReviewBill()).toBeOnTheScreen();
  });

  test('the notice links to the settings', async () => {
    await renderScanBill();

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('the camera starts on returning with the permission', async () => {
    await renderScanBill();
    await screen.findByText('Camera access is off');
    await act(async () => focusManager.setFocused(false));
    jest.mocked(services.camera.hasPermission).mockResolvedValue(true);

    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});
