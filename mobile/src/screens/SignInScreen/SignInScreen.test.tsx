import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { HOUSEHOLD } from '@/testing/fixtures';
import { renderApp } from '@/testing/renderApp';

const SESSION_RESPONSE = { token: 'token', user: { id: 'user-ananya', name: 'Ananya Rao' } };

async function pressGoogleButton() {
  await userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
}

test('a new user goes to Household Setup', async () => {
  apiMock.onPost('/auth/google').reply(200, SESSION_RESPONSE);
  apiMock.onGet('/households/current').reply(404, { code: 'not_found', message: 'Not found.' });
  await renderApp({ session: null });

  await pressGoogleButton();

  expect(await screen.findByText('Set up your household')).toBeOnTheScreen();
});

test('a returning user goes to Pantry', async () => {
  apiMock.onPost('/auth/google').reply(200, SESSION_RESPONSE);
  apiMock.onGet('/households/current').reply(200, HOUSEHOLD);
  await renderApp({ session: null });

  await pressGoogleButton();

  expect(await screen.findByRole('tab', { name: 'Pantry', selected: true })).toBeOnTheScreen();
});

test('a refused ID token shows the failure', async () => {
  apiMock.onPost('/auth/google').reply(401, { code: 'sign_in_failed', message: '' });
  await renderApp({ session: null });

  await pressGoogleButton();

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('cancelling the account chooser is not a failure', async () => {
  await renderApp({ session: null, services: { requestGoogleIdToken: async () => null } });

  await pressGoogleButton();

  expect(screen.queryByText('Sign-in failed, try again')).not.toBeOnTheScreen();
});

test('a 401 returns to Sign-in', async () => {
  apiMock.onGet(/^\/sync/).reply(401, { code: 'authentication_failed', message: '' });

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
