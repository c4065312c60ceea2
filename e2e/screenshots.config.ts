import { defineConfig } from '@playwright/test'

import { BASE_CONFIG } from './harness/baseConfig'
import { DEVICES, listSelectedDeviceNames } from './harness/devices'

const [firstDeviceName = 'phone'] = listSelectedDeviceNames()

export default defineConfig(BASE_CONFIG, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  outputDir: '../artifacts/screenshot-failures',
  workers: 1,
  // The server's clock starts at this time of today, so every run shows the same part of the day.
  metadata: { serverTimeOfDay: '07:38' },
  use: { deviceScaleFactor: 2, viewport: DEVICES[firstDeviceName].viewport },
})
