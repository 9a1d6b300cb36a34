import { prepareDatabase, startServerProcesses } from './server-processes.mjs';

prepareDatabase();
startServerProcesses().result.catch(() => process.exit(1));
