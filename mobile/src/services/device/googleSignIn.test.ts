import { exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';

import { requestGoogleIdToken } from './googleSignIn';

const mockPromptAsync = jest.fn();

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ codeVerifier: 'verifier', promptAsync: mockPromptAsync })),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
  Prompt: {},
}));

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client-id';
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client-id';
  mockPromptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } });
});

test('the authorization code is exchanged with its PKCE verifier', async () => {
  await requestGoogleIdToken();

  expect(jest.mocked(exchangeCodeAsync).mock.calls[0][0]).toEqual({
    clientId: `${Platform.OS}-client-id`,
    code: 'code',
    redirectUri: 'app.samaan.mobile:/oauthredirect',
    extraParams: { code_verifier: 'verifier' },
  });
});

test('a dismissed browser resolves to null', async () => {
  mockPromptAsync.mockResolvedValue({ type: 'dismiss' });

  await expect(requestGoogleIdToken()).resolves.toBeNull();
});

test('a refusal by Google rejects', async () => {
  mockPromptAsync.mockResolvedValue({ type: 'error', error: { code: 'access_denied' } });

  await expect(requestGoogleIdToken()).rejects.toThrow('access_denied');
});
