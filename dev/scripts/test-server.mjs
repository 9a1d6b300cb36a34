import { runPython } from './python.mjs';
import { checkRedis } from './server-processes.mjs';

runPython(['-m', 'samaan_dev.database', 'check']);
checkRedis();
runPython(['-m', 'pytest', ...process.argv.slice(2)], process.env);
