import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  EXPO_PORT,
  findChromiumPath,
  getTestDatabaseUrl,
  PREVIEW_URL,
} from './support/environment';

const STARTUP_TIMEOUT_MS = 300_000;

export default defineConfig({
  outputDir: 'output/results',
  globalSetup: './support/buildPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.capture.ts', timeout: 300_000 },
  ],
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
    locale: 'en-IN',
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 390, height: 844 },
  },
  webServer: [
    {
      command: 'node ../dev/scripts/start-server.mjs --recreate-database',
      env: {
        API_PORT,
        DATABASE_URL: getTestDatabaseUrl(),
        CATALOG_DATA_DIRECTORY: '',
        DEV_BILL_EXTRACTOR: '',
        REDIS_URL: '',
      },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npx expo start --offline --port ${EXPO_PORT}`,
      cwd: '../dev/mobile',
      env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: `${PREVIEW_URL}/status`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
