import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { HOUSEHOLD } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

test('Share invite sends the invite link', async () => {
  const { shareText } = await renderScreen('Household');

  await pressButton('Share invite');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining('app.samaan.mobile://join/K7MP4XQ9'),
  );
});

test('an expired code cannot be shared', async () => {
  mockReplica({ household: { ...HOUSEHOLD, inviteExpiresAt: '2020-01-01T00:00:00Z' } });

  await renderScreen('Household');

  expect(screen.queryByRole('button', { name: 'Share invite' })).not.toBeOnTheScreen();
});

test('invites need a connection', async () => {
  await renderScreen('Household');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Invites need a connection')).toBeOnTheScreen();
});

test('a member who is not the owner cannot remove anyone', async () => {
  mockReplica({ household: { ...HOUSEHOLD, ownerId: 'user-rohan' } });

  await renderScreen('Household');

  expect(screen.queryByRole('button', { name: /^Remove/ })).not.toBeOnTheScreen();
});

test('the owner can transfer ownership', async () => {
  apiMock.onPut('/households/owner').reply(200, HOUSEHOLD);
  await renderScreen('Household');

  await pressButton('Transfer ownership');
  await userEvent.press(screen.getByRole('radio', { name: 'Meera Iyer' }));
  await pressButton('Make owner');

  await waitFor(() =>
    expect(getRequestBodies('put', '/households/owner')).toEqual([{ userId: 'user-meera' }]),
  );
});
