import type { Page } from '@playwright/test'

import { type Artist, defineScenarios } from '../harness'

function getBookingPath(key: string, suffix = '') {
  return (artist: Artist) => `/bookings/${artist.getDemoId('bookings', key)}${suffix}`
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click()
}

async function openLocations(page: Page) {
  await page.getByRole('checkbox', { name: /^Bridal makeup/ }).check()
  await page.getByRole('checkbox', { name: /^Brow shaping/ }).check()
  await pressButton(page, 'Choose a time')
  await page.getByRole('radio', { name: /^Columbia County/ }).check()
}

async function openTimes(page: Page) {
  await openLocations(page)
  await pressButton(page, 'See times')
  await page.getByRole('radio').first().check()
}

async function openDetails(page: Page) {
  await openTimes(page)
  await pressButton(page, 'Continue')
}

const publicPage = { surface: 'public', path: ({ business }: Artist) => business.page_url } as const

defineScenarios([
  { name: 'zones', path: '/travel-zones' },
  { name: 'zone-editor', path: '/travel-zones', steps: (page) => pressButton(page, /^Hudson/) },
  { name: 'zones-empty', path: '/travel-zones', account: 'new' },
  { name: 'zones-error', path: '/travel-zones', state: 'error' },
  { name: 'zones-loading', path: '/travel-zones', state: 'loading' },
  { name: 'home', path: '/', timeOfDay: '07:10' },
  { name: 'house-call', path: getBookingPath('house-call'), fullPage: true },
  { name: 'house-call-editor', path: getBookingPath('house-call', '/edit'), fullPage: true },
  {
    name: 'service-editor',
    path: (artist) => `/services/${artist.getDemoId('services', 'Glam at home')}`,
    fullPage: true,
  },
  { name: 'page-add-ons', ...publicPage, fullPage: true },
  { name: 'page-location', ...publicPage, steps: openLocations },
  { name: 'page-time', ...publicPage, steps: openTimes },
  { name: 'page-details', ...publicPage, steps: openDetails, fullPage: true },
])
