import type { PlaywrightTestConfig } from '@playwright/test'

import { getChromiumOptions } from '../../dev/scripts/chromium'
import { DEVICES } from './devices'
import { TIME_ZONE } from './time'

// The timeouts allow for a machine whose cores are all busy.
export const BASE_CONFIG: PlaywrightTestConfig = {
  globalSetup: require.resolve('./globalSetup'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: DEVICES.phone.viewport,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
}
