import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

import { requireFreePort } from './ports.mjs';
import { ROOT_DIRECTORY } from './python.mjs';
import {
  checkRedis,
  prepareDatabase,
  requireApiPort,
  startServerProcesses,
} from './server-processes.mjs';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const apiPort = await requireApiPort();
const expoPort = await requireFreePort('EXPO_PORT', '8081');
checkRedis();
prepareDatabase();
const server = startServerProcesses(apiPort);

// Expo inherits the terminal, which it needs for its QR code and keyboard commands.
const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', expoPort], {
  cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
  env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
  stdio: 'inherit',
});

expo.on('exit', () => server.commands.forEach((command) => command.kill()));
server.result
  .catch(() => {
    process.exitCode = 1;
  })
  .finally(() => expo.kill());
