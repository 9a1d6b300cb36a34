import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import { expect, test } from '@playwright/test';

// It occupies a port, and stands in for a database or Redis server that does not answer.
const disconnectingServer = createServer((socket) => socket.destroy());

function getOccupiedPort(): number {
  return (disconnectingServer.address() as AddressInfo).port;
}

async function readStartupErrorLines(environment: Record<string, string>): Promise<string[]> {
  const devServer = spawn('npm', ['run', '--silent', 'dev:server'], {
    env: { ...process.env, API_PORT: '0', REDIS_URL: '', ...environment },
  });
  return (await text(devServer.stderr)).trim().split('\n');
}

test.beforeAll(() => once(disconnectingServer.listen(0, '127.0.0.1'), 'listening'));

test.afterAll(() => disconnectingServer.close());

test('a port in use gets one line of advice', async () => {
  const lines = await readStartupErrorLines({ API_PORT: String(getOccupiedPort()) });

  expect(lines).toEqual([expect.stringContaining('set API_PORT')]);
});

test('an unreachable database gets one line of advice', async () => {
  const databaseUrl = `postgres://127.0.0.1:${getOccupiedPort()}/samaan`;

  const lines = await readStartupErrorLines({ DATABASE_URL: databaseUrl });

  expect(lines).toEqual([expect.stringContaining('Start PostgreSQL')]);
});

test('an unreachable Redis gets one line of advice', async () => {
  const lines = await readStartupErrorLines({
    REDIS_URL: `redis://127.0.0.1:${getOccupiedPort()}`,
  });

  expect(lines).toEqual([expect.stringContaining('Start Redis')]);
});
