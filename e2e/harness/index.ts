export { expect } from '@playwright/test'

export { expectAccessible } from './accessibility'
export {
  type Account,
  type Artist,
  createAccount,
  createArtist,
  createDemoArtist,
  createEmail,
} from './artists'
export { fillField, getButton, pickDate, pressButton, pressButtons } from './controls'
export { getApiUrl, getPreviewUrl } from './environment'
export { test } from './fixtures'
export { findLink, listMail, type Mail, waitForMail } from './mailbox'
export { goOffline, goOnline } from './network'
export { defineScenarios, type Scenario } from './scenarios'
export { getLocalDate, getLocalInstant, TIME_ZONE } from './time'
