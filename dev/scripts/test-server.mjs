import { runPython } from './python.mjs';

runPython(['-m', 'samaan_dev.database', 'check']);
runPython(['-m', 'pytest', ...process.argv.slice(2)], process.env);
