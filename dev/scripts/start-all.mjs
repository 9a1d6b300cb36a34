import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

import { ROOT_DIRECTORY } from './python.mjs';
import { API_PORT, prepareDatabase, startServerProcesses } from './server-processes.mjs';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

prepareDatabase();
const server = startServerProcesses();

// Expo inherits the terminal, which it needs for its QR code and keyboard commands.
const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--dev-client', '--port', EXPO_PORT],
  {
    cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(API_PORT) },
    stdio: 'inherit',
  },
);

expo.on('exit', () => server.commands.forEach((command) => command.kill()));
server.result
  .catch(() => {
    process.exitCode = 1;
  })
  .finally(() => expo.kill());
