import { isAxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export function buildAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Points the generated client at `apiUrl`, with `token` on every request. */
export function configureApiClient(apiUrl: string, token: string | undefined): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A null value removes the header.
    headers: token ? buildAuthorizationHeaders(token) : { Authorization: null },
  });
}

/** Reports each failed request that carried `token`. Returns a function that unsubscribes. */
export function subscribeToApiErrors(
  token: string,
  listener: (error: unknown) => void,
): () => void {
  const { Authorization } = buildAuthorizationHeaders(token);
  const { response } = client.instance.interceptors;
  const interceptorId = response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.config?.headers.Authorization === Authorization) {
      listener(error);
    }
    throw error;
  });
  return () => response.eject(interceptorId);
}

/**
 * Options that make a generated function send `formData` unchanged. The generated serializer
 * would convert React Native's file parts to JSON.
 */
export function buildMultipartOptions(formData: FormData) {
  return { bodySerializer: () => formData, headers: { 'Content-Type': 'multipart/form-data' } };
}
