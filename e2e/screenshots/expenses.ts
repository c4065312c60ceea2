import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { type Artist, defineScenarios } from '../harness'

const getWeddingId = (artist: Artist) => artist.getDemoId('bookings', 'wedding')
const getParkingPath = (artist: Artist) => `/expenses/${artist.getDemoId('expenses', 'parking')}`

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click()
}

defineScenarios([
  { name: 'list', path: '/expenses' },
  { name: 'mileage-rate', path: '/expenses', steps: (page) => pressButton(page, /^Mileage rate/) },
  { name: 'empty', path: '/expenses', account: 'new' },
  { name: 'error', path: '/expenses', state: 'error' },
  { name: 'loading', path: '/expenses', state: 'loading' },
  { name: 'missing', path: `/expenses/${randomUUID()}` },
  {
    name: 'new-mileage',
    path: (artist) => `/expenses/new?kind=mileage&booking_id=${getWeddingId(artist)}`,
    steps: (page) => page.getByLabel('Distance').fill('18.5'),
  },
  {
    name: 'new-materials-invalid',
    path: (artist) => `/expenses/new?kind=materials&booking_id=${getWeddingId(artist)}`,
    steps: async (page) => {
      await page.getByRole('switch', { name: 'Bill the client' }).click()
      await pressButton(page, 'Save expense')
    },
  },
  { name: 'with-receipt', path: getParkingPath, fullPage: true },
  { name: 'receipt', path: getParkingPath, steps: (page) => pressButton(page, 'View receipt') },
  { name: 'invoiced', path: (artist) => `/expenses/${artist.getDemoId('expenses', 'toll')}` },
  {
    name: 'on-booking',
    path: (artist) => `/bookings/${getWeddingId(artist)}`,
    steps: (page) => page.getByRole('button', { name: /^Bill / }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'bill',
    path: (artist) => `/bookings/${getWeddingId(artist)}`,
    steps: (page) => pressButton(page, /^Bill /),
  },
  {
    name: 'bill-project',
    path: (artist) => `/expenses/bill?project_id=${artist.getDemoId('projects', 'salt-orchard')}`,
  },
])
