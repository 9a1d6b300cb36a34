import {
  checkRedis,
  prepareDatabase,
  requireApiPort,
  startServerProcesses,
} from './server-processes.mjs';

const apiPort = await requireApiPort();
checkRedis();
prepareDatabase(process.argv.includes('--recreate-database') ? 'recreate' : 'create');
startServerProcesses(apiPort).result.catch(() => process.exit(1));
