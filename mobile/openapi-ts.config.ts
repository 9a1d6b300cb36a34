import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.yaml',
  output: 'src/api/generated',
  logs: { file: false, level: 'warn' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/typescript', enums: 'javascript' },
    { name: '@hey-api/sdk', auth: false },
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
