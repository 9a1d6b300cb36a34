import MockAdapter from 'axios-mock-adapter';

import type { SyncChanges } from '@/api/generated';
import { client } from '@/api/generated/client.gen';

import { buildChanges } from './fixtures';

/** Answers the generated client. A URL includes its query string, so match those with a RegExp. */
export const apiMock = new MockAdapter(client.instance);

/** Sets the household's rows that `GET /sync` returns. */
export function mockReplica(rows: Partial<SyncChanges>) {
  apiMock.onGet(/^\/sync/).reply(200, buildChanges(rows));
}

/** An empty household, whose writes stay in the outbox because `POST /sync` never answers. */
export function resetApiMock() {
  apiMock.reset();
  mockReplica({});
  apiMock.onPost('/sync').reply(() => new Promise(() => undefined));
}

export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}
