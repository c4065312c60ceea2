import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: './apps/api/openapi.json',
  output: './apps/mobile/src/api/generated',
  logs: { file: false },
  plugins: [
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    // Per-operation schemas would double the file, and the app builds every schema at start-up.
    { name: 'zod', requests: false, responses: false },
  ],
})
