// Exports the Android and iOS bundles, and checks their sources and sizes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const APP_DIRECTORY = path.resolve(import.meta.dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client-id',
};

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

execFileSync('npx', ['expo', 'export', '-p', 'android', '-p', 'ios', '--source-maps'], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, ...RELEASE_SETTINGS },
  stdio: 'inherit',
});

for (const [platform, { bundle }] of Object.entries(readOutputJson('metadata.json').fileMetadata)) {
  // Source paths are relative to the repository root.
  const { sources } = readOutputJson(`${bundle}.map`);
  const bundleBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  console.log(`${platform}: ${bundleBytes} bytes from ${sources.length} sources`);

  assert(sources.includes('/mobile/index.ts'), `${platform} source map lacks /mobile/index.ts`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  assert(bundleBytes < MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
