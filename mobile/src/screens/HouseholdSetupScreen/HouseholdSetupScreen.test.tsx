import { screen, userEvent } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';

import { buildInviteLink } from '@/lib/domain/inviteCode';
import { apiMock } from '@/testing/apiMock';
import { HOUSEHOLD, SESSION } from '@/testing/fixtures';
import { renderApp } from '@/testing/renderApp';

async function renderHouseholdSetup() {
  await renderApp({ session: { ...SESSION, householdId: null } });
}

async function submitHouseholdName(name: string) {
  await userEvent.type(screen.getByLabelText('Household name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Create household' }));
}

test('creating a household opens the empty Pantry', async () => {
  apiMock.onPost('/households').reply(201, HOUSEHOLD);
  await renderHouseholdSetup();

  await submitHouseholdName('Home');

  expect(await screen.findByText('Your pantry is empty — scan a bill to start')).toBeOnTheScreen();
});

test('a blank name gets a field message', async () => {
  await renderHouseholdSetup();

  await submitHouseholdName(' ');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('a 422 shows on its field', async () => {
  apiMock
    .onPost('/households')
    .reply(422, { code: 'invalid', message: '', fields: { name: ['Not allowed.'] } });
  await renderHouseholdSetup();

  await submitHouseholdName('Home');

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  apiMock.onPost('/households').networkError();
  await renderHouseholdSetup();

  await submitHouseholdName('Home');
  await screen.findByText("You're offline");

  expect(screen.getByLabelText('Household name')).toHaveDisplayValue('Home');
});

test('a wrong code shows "Invite not valid"', async () => {
  apiMock.onPost('/households/join').reply(422, { code: 'invalid_invite', message: '' });
  await renderHouseholdSetup();

  await userEvent.press(screen.getByRole('radio', { name: 'Join with a code' }));
  await userEvent.type(screen.getByLabelText('Invite code'), 'wrong234');
  await userEvent.press(screen.getByRole('button', { name: 'Join household' }));

  expect(await screen.findByText('Invite not valid')).toBeOnTheScreen();
});

test('an invite link prefills the code', async () => {
  jest.mocked(useLinkingURL).mockReturnValueOnce(buildInviteLink('K7MP4XQ9'));

  await renderHouseholdSetup();

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MP4XQ9');
});

test('a removed member is taken to Household Setup', async () => {
  apiMock.onGet(/^\/sync/).reply(403, { code: 'no_household', message: '' });
  apiMock.onGet('/households/current').reply(404, { code: 'not_found', message: '' });

  await renderApp();

  expect(await screen.findByText('Set up your household')).toBeOnTheScreen();
});
