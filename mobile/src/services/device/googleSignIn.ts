import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import { APP_SCHEME } from '@/lib/constants/app';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const REDIRECT_URI = `${APP_SCHEME}:/oauthredirect`;

function getClientId(): string {
  const clientId = Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  if (!clientId) {
    throw new Error(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID is not set`);
  }
  return clientId;
}

/** Runs the authorization code flow with PKCE in the system browser. */
export async function requestGoogleIdToken(): Promise<string | null> {
  const clientId = getClientId();
  const request = new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error') {
    throw new Error(`Google authorization failed with ${result.error?.code}`);
  }
  if (result.type !== 'success') {
    return null;
  }

  const { code } = result.params;
  if (!code || !request.codeVerifier) {
    throw new Error('Google authorization returned no code');
  }
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      code,
      redirectUri: REDIRECT_URI,
      extraParams: { code_verifier: request.codeVerifier },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) {
    throw new Error('Google token response has no id_token');
  }
  return idToken;
}
