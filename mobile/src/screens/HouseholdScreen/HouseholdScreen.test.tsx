import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { HOUSEHOLD, PARTICIPANTS } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

beforeEach(() => {
  apiMock
    .onGet(/^\/balances/)
    .reply(200, { balances: [{ participantId: 'meera', amountPaise: -65_194 }], payments: [] });
});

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

test('removing a member warns of their open balance', async () => {
  await renderScreen('Household');

  await pressButton('Remove Meera Iyer');

  expect(await screen.findByText('Meera owes ₹651.94')).toBeOnTheScreen();
});

test('an owner who leaves names the chosen successor', async () => {
  apiMock.onPost('/households/leave').reply(204);
  await renderScreen('Household');

  await pressButton(/Leave household/);
  await pressButton('Change');
  await userEvent.press(screen.getByRole('radio', { name: 'Meera Iyer' }));
  await pressButton('Leave');
  await screen.findByText('Set up your household');

  expect(getRequestBodies('post', '/households/leave')).toEqual([{ successorId: 'user-meera' }]);
});

test('the only member is told that leaving deletes the household', async () => {
  mockReplica({ participants: PARTICIPANTS.slice(0, 1) });
  await renderScreen('Household');

  await pressButton(/Leave household/);

  expect(screen.getByText('Flat 402 will be deleted too')).toBeOnTheScreen();
});
