import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns the port in the environment variable `variableName`, or exits if it cannot be bound. */
export async function requireFreePort(variableName, defaultPort) {
  const port = process.env[variableName] || defaultPort;
  const server = createServer();
  try {
    await once(server.listen(Number(port), '0.0.0.0'), 'listening');
  } catch (error) {
    console.error(
      `Port ${port} is not available (${error.code}). Stop the program that uses it, or set ${variableName} to another port.`,
    );
    process.exit(1);
  }
  await once(server.close(), 'close');
  return port;
}
