import type { Page } from '@playwright/test'

import { defineScenarios } from '../harness'

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click()
}

defineScenarios([
  { name: 'studio', path: '/studio', fullPage: true },
  { name: 'studio-new', path: '/studio', account: 'new' },
  { name: 'business-profile', path: '/business-profile', fullPage: true },
  { name: 'services', path: '/services' },
  { name: 'services-empty', path: '/services', account: 'new' },
  { name: 'services-error', path: '/services', state: 'error' },
  {
    name: 'service-editor',
    path: (artist) => `/services/${artist.getDemoId('services', 'Event makeup')}`,
    fullPage: true,
  },
  {
    name: 'service-invalid',
    path: '/services/new',
    steps: (page) => page.getByRole('button', { name: 'Save service' }).click(),
  },
  { name: 'hours', path: '/availability' },
  { name: 'hours-empty', path: '/availability', account: 'new' },
  {
    name: 'day-hours',
    path: '/availability',
    steps: async (page) => {
      await page.getByRole('button', { name: /^Friday/ }).click()
      await page.getByRole('button', { name: 'Add another window' }).click()
      await page.getByRole('checkbox', { name: 'Thursday' }).click()
    },
  },
  { name: 'dates', path: '/availability', steps: (page) => openTab(page, 'Dates') },
  {
    name: 'time-off',
    path: '/availability',
    steps: async (page) => {
      await openTab(page, 'Dates')
      await page.getByRole('button', { name: 'Add time off' }).click()
      await page.getByRole('switch', { name: 'All day' }).click()
    },
  },
  { name: 'rules', path: '/availability', steps: (page) => openTab(page, 'Rules') },
  { name: 'policies', path: '/availability', steps: (page) => openTab(page, 'Policies') },
  { name: 'policy-editor', path: '/availability/policy?name=deposit_policy', account: 'new' },
  { name: 'booking-page', path: '/booking-page' },
  { name: 'booking-page-unpublished', path: '/booking-page', account: 'new' },
  {
    name: 'publish-blocked',
    path: '/booking-page',
    account: 'new',
    steps: (page) => page.getByRole('button', { name: 'Publish' }).click(),
  },
  {
    name: 'booking-page-offline',
    path: '/studio',
    state: 'offline',
    steps: (page) => page.getByRole('button', { name: 'View page' }).click(),
  },
  { name: 'qr-code', path: '/booking-page/qr-code' },
])
