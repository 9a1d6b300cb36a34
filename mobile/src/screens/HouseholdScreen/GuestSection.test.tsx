import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { HOUSEHOLD } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

const MERGE_URL = '/guests/meeru/merge';

beforeEach(() => {
  apiMock.onGet('/guests').reply(200, [{ id: 'meeru', name: 'Meeru', balancePaise: -65_194 }]);
  apiMock.onPost(MERGE_URL).reply(204);
});

async function mergeGuestIntoMeera() {
  await renderScreen('Household');
  await pressButton('Meeru: Has joined?');
  await userEvent.press(await screen.findByRole('radio', { name: 'Meera' }));
  await pressButton('Yes, move the history');
}

test('the owner can merge a guest into any member', async () => {
  await mergeGuestIntoMeera();

  await waitFor(() =>
    expect(getRequestBodies('post', MERGE_URL)).toEqual([{ participantId: 'meera' }]),
  );
});

test('another member can merge a guest only into themself', async () => {
  mockReplica({ household: { ...HOUSEHOLD, ownerId: 'user-rohan' } });
  await renderScreen('Household');

  await pressButton('Meeru: This is me');

  expect(await screen.findByText('Are you the guest Meeru?')).toBeOnTheScreen();
});

test('a refused merge shows the record that prevents it', async () => {
  const message = '“Rent” has them as two different people.';
  apiMock.onPost(MERGE_URL).reply(409, { code: 'guest_shares_record', message });

  await mergeGuestIntoMeera();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
