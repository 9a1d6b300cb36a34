// Runs the server's Python with the development settings.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export const DEV_ENVIRONMENT = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'samaan_dev.settings',
  PYTHONPATH: [SERVER_DIRECTORY, path.join(ROOT_DIRECTORY, 'dev/server')].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

/** Runs Python in the server directory, and exits with its status when it fails. */
export function runPython(pythonArguments, environment = DEV_ENVIRONMENT) {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "Install the server's packages first: python3 -m venv server/.venv && server/.venv/bin/pip install --no-deps -r server/requirements-dev.txt",
    );
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
