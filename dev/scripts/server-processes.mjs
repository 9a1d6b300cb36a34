import concurrently from 'concurrently';

import { requireFreePort } from './ports.mjs';
import { DEV_ENVIRONMENT, runPython, SERVER_DIRECTORY } from './python.mjs';

export function requireApiPort() {
  return requireFreePort('API_PORT', '8000');
}

export function checkRedis() {
  if (process.env.REDIS_URL) {
    runPython(['-m', 'samaan_dev.redis_check']);
  }
}

export function prepareDatabase(action = 'create') {
  runPython(['-m', 'samaan_dev.database', action]);
  runPython(['manage.py', 'prepare_dev_database']);
}

/** Starts the API, and Celery when REDIS_URL is set. When one exits, the other is stopped. */
export function startServerProcesses(apiPort) {
  const commands = [
    {
      name: 'api',
      command: `.venv/bin/python -m uvicorn config.asgi:application --host 0.0.0.0 --port ${apiPort} --lifespan off --no-access-log`,
    },
  ];
  if (process.env.REDIS_URL) {
    commands.push({
      name: 'celery',
      command: '.venv/bin/python -m celery --app config worker --beat --concurrency 1',
    });
  }
  return concurrently(
    commands.map((command) => ({ ...command, env: DEV_ENVIRONMENT })),
    { cwd: SERVER_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
}
