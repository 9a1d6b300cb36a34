import { screen, userEvent } from '@testing-library/react-native';

import type { ImportPreview } from '@/api/generated';
import { apiMock } from '@/testing/apiMock';
import { pressButton } from '@/testing/interactions';
import { mockTrips } from '@/testing/ledgerFixtures';
import { renderScreen } from '@/testing/renderApp';

const IMPORT_URL = '/imports/splitwise';
const PREVIEW_URL = '/imports/splitwise/preview';
const FILE = { uri: 'export', name: 'export.csv', mimeType: 'application/octet-stream' };
const PREVIEW: ImportPreview = {
  participants: [
    { name: 'Ananya R', balancePaise: 184_050, suggestedParticipantId: 'ananya' },
    { name: 'Meeru', balancePaise: -184_050, suggestedParticipantId: null },
  ],
  expenseCount: 214,
  settlementCount: 0,
  skippedRowCount: 0,
  firstDate: '2025-03-01',
  lastDate: '2026-07-31',
};

beforeEach(() => {
  apiMock.onPost(PREVIEW_URL).reply(200, PREVIEW);
  apiMock
    .onPost(IMPORT_URL)
    .reply(200, { expenseCount: 214, settlementCount: 0, alreadyImportedCount: 0 });
});

async function chooseFile({ byteCount = 1000 } = {}) {
  const { files } = await renderScreen('SplitwiseImport');
  jest.mocked(files.pickDocument).mockResolvedValue(FILE);
  jest.spyOn(files, 'getByteCount').mockResolvedValue(byteCount);
  await pressButton('Choose file');
}

async function selectOption(buttonName: RegExp, optionName: string) {
  await pressButton(buttonName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function importAndGetField(fieldName: string) {
  await pressButton('Import 214 expenses');
  await screen.findByText('Import complete');
  return apiMock.history.post.find(({ url }) => url === IMPORT_URL)?.data.getAll(fieldName);
}

test('an unmatched name blocks an import into the household', async () => {
  await chooseFile();

  await screen.findByText('Choose who Meeru is');
  expect(screen.getByRole('button', { name: 'Import 214 expenses' })).toBeDisabled();
});

test('the chosen people are sent in the order of the names', async () => {
  await chooseFile();

  await selectOption(/^Meeru/, 'Meera');

  expect(await importAndGetField('participantIds')).toEqual(['ananya', 'meera']);
});

test('the destination can be changed to a trip', async () => {
  mockTrips();
  await chooseFile();

  await selectOption(/^Into Flat 402/, 'Goa');

  expect(await importAndGetField('tripId')).toEqual(['goa']);
});

test('a file that was imported before says that nothing is new', async () => {
  apiMock
    .onPost(IMPORT_URL)
    .reply(200, { expenseCount: 0, settlementCount: 0, alreadyImportedCount: 214 });
  await chooseFile();
  await selectOption(/^Meeru/, 'Guest');

  await pressButton('Import 214 expenses');

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
});

test('a failed import keeps the chosen people', async () => {
  apiMock.onPost(IMPORT_URL).networkError();
  await chooseFile();
  await selectOption(/^Meeru/, 'Meera');

  await pressButton('Import 214 expenses');

  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Meeru: Meera' })).toBeOnTheScreen();
});

test('an invalid file shows the row that the server names', async () => {
  const message = 'Row 7: it has more columns than the header.';
  apiMock
    .onPost(PREVIEW_URL)
    .reply(422, { code: 'invalid_row', message, fields: { file: [message] } });

  await chooseFile();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a preview that failed offline is retried without choosing the file again', async () => {
  apiMock.onPost(PREVIEW_URL).networkError();
  await chooseFile();
  await screen.findByText("You're offline");
  apiMock.onPost(PREVIEW_URL).reply(200, PREVIEW);

  await pressButton('Retry');

  expect(await screen.findByText('Who is who?')).toBeOnTheScreen();
});

test('a file above the size limit is not uploaded', async () => {
  await chooseFile({ byteCount: 6_000_000 });

  await screen.findByText(/^It is over 5 MB/);
  expect(apiMock.history.post).toEqual([]);
});
