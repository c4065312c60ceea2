import { defineConfig } from '@playwright/test'

import { BASE_CONFIG } from './harness/baseConfig'

export default defineConfig(BASE_CONFIG, {
  testDir: 'tests',
  outputDir: '../artifacts/e2e',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
})
