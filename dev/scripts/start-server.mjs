import { prepareDatabase, startServerProcesses } from './server-processes.mjs';

prepareDatabase(process.argv.includes('--recreate-database') ? 'recreate' : 'create');
startServerProcesses().result.catch(() => process.exit(1));
