import { defineConfig } from '@playwright/test'

import { BASE_CONFIG } from './harness/baseConfig'

export default defineConfig(BASE_CONFIG, {
  testDir: 'tests',
  outputDir: '../artifacts/e2e',
  fullyParallel: true,
  // CI shares its cores with the other stages. A test that needs a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: process.env.CI ? 2 : 1,
})
