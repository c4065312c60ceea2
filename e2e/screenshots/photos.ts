import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { type Artist, defineScenarios } from '../harness'
import { chooseInvalidFile, choosePortraits } from '../harness/portraits'

const getWeddingPath = (artist: Artist) => `/bookings/${artist.getDemoId('bookings', 'wedding')}`
const getTrialPath = (artist: Artist) => `/bookings/${artist.getDemoId('bookings', 'dana-trial')}`
const getTabPath = (name: string) => (artist: Artist) =>
  `/clients/${artist.getDemoId('clients', name)}?tab=photos`
const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name })

async function takeCheckInPhotos(page: Page) {
  await choosePortraits(page, getButton(page, 'Check in'), 'bridal-before')
  await choosePortraits(page, getButton(page, 'Choose from library'), 'rose', 'copper')
}

defineScenarios([
  { name: 'client-tab', path: getTabPath('Dana Reyes'), fullPage: true },
  { name: 'client-tab-empty', path: getTabPath('Lena Fischer') },
  {
    name: 'client-tab-error',
    path: getTabPath('Dana Reyes'),
    state: 'error',
    statePaths: /photos/,
  },
  {
    name: 'consent',
    path: getTabPath('Dana Reyes'),
    steps: (page) => getButton(page, /Portfolio consent/).click(),
  },
  { name: 'booking-section', path: getTrialPath, fullPage: true },
  {
    name: 'viewer',
    path: getTrialPath,
    steps: (page) => getButton(page, 'Check-out photo 1').click(),
  },
  {
    name: 'viewer-missing',
    path: (artist) =>
      `/photos/${randomUUID()}?clientId=${artist.getDemoId('clients', 'Dana Reyes')}`,
  },
  {
    name: 'capture-empty',
    path: getWeddingPath,
    steps: (page) => choosePortraits(page, getButton(page, 'Check in')),
  },
  {
    name: 'capture-camera-denied',
    path: getWeddingPath,
    steps: async (page) => {
      await page.evaluate("localStorage['permission:camera'] = 'denied'")
      await getButton(page, 'Check in').click()
    },
  },
  { name: 'capture-offline', path: getWeddingPath, state: 'offline', steps: takeCheckInPhotos },
  {
    name: 'capture-check-out',
    path: getWeddingPath,
    fullPage: true,
    steps: async (page) => {
      await choosePortraits(page, getButton(page, 'Check in'), 'bridal-before')
      await getButton(page, 'Done').click()
      await choosePortraits(page, getButton(page, 'Check out'), 'bridal-after')
    },
  },
  {
    name: 'uploads-waiting',
    path: getWeddingPath,
    state: 'offline',
    fullPage: true,
    steps: async (page) => {
      await takeCheckInPhotos(page)
      await getButton(page, /You’re offline/).click()
    },
  },
  {
    name: 'upload-refused',
    path: getWeddingPath,
    steps: async (page) => {
      await chooseInvalidFile(page, getButton(page, 'Check in'))
      await getButton(page, /couldn’t be uploaded/).click()
    },
  },
])
