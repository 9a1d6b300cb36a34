import which from 'which';

export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const EXPO_PORT = process.env.E2E_EXPO_PORT ?? '8091';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${EXPO_PORT}`;

/** DATABASE_URL with `_e2e` after the database name, so that tests never touch development data. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/samaan');
  url.pathname += '_e2e';
  return url.href;
}

export function findChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const chromiumPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath) {
    console.error('Install Chromium, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return chromiumPath;
}
