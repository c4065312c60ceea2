import type { Page } from '@playwright/test'

import { type Artist, defineScenarios } from '../harness'

function getBookingPath(key: string, suffix = '') {
  return (artist: Artist) => `/bookings/${artist.getDemoId('bookings', key)}${suffix}`
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click()
}

defineScenarios([
  {
    name: 'rebook',
    path: getBookingPath('past-house-call'),
    steps: (page) => pressButton(page, 'Book again'),
  },
  { name: 'repeat', path: getBookingPath('imani-today', '/repeat'), fullPage: true },
  { name: 'repeat-conflicts', path: getBookingPath('house-call', '/repeat'), fullPage: true },
  { name: 'booking', path: getBookingPath('series-1') },
  { name: 'list', path: getBookingPath('series-1', '/series') },
  { name: 'list-loading', path: getBookingPath('series-1', '/series'), state: 'loading' },
  { name: 'list-error', path: getBookingPath('series-1', '/series'), state: 'error' },
  {
    name: 'menu',
    path: getBookingPath('series-1'),
    steps: (page) => pressButton(page, 'More actions'),
  },
  {
    name: 'change-following',
    path: getBookingPath('series-1', '/edit'),
    steps: async (page) => {
      await pressButton(page, 'Increase Travel before')
      await pressButton(page, 'Save booking')
      await page.getByRole('radio', { name: /^This and/ }).click()
    },
  },
  { name: 'late-cancellation', path: getBookingPath('late-cancellation') },
  {
    name: 'late-cancellation-offline',
    path: getBookingPath('late-cancellation'),
    state: 'offline',
  },
  {
    name: 'fee',
    path: getBookingPath('late-cancellation'),
    steps: (page) => pressButton(page, 'Invoice a fee'),
  },
  {
    name: 'client-rules',
    path: (artist) => `/clients/${artist.getDemoId('clients', 'Hana Kobayashi')}`,
    fullPage: true,
  },
  {
    name: 'defaults',
    path: '/availability',
    steps: (page) => page.getByRole('tab', { name: 'Rules' }).click(),
    fullPage: true,
  },
])
