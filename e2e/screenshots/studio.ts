import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { defineScenarios } from '../harness'

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click()
}

defineScenarios([
  { name: 'studio', path: '/studio', fullPage: true },
  { name: 'studio-new', path: '/studio', account: 'new' },
  { name: 'studio-offline', path: '/studio', state: 'offline' },
  { name: 'business-profile', path: '/business-profile', fullPage: true },
  { name: 'services', path: '/services' },
  { name: 'services-empty', path: '/services', account: 'new' },
  { name: 'services-loading', path: '/services', state: 'loading' },
  { name: 'service-missing', path: `/services/${randomUUID()}` },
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
  { name: 'hours-loading', path: '/availability', state: 'loading' },
  { name: 'hours-error', path: '/availability', state: 'error' },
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
  {
    name: 'dates-empty',
    path: '/availability',
    account: 'new',
    steps: (page) => openTab(page, 'Dates'),
  },
  {
    name: 'extra-hours',
    path: '/availability',
    steps: async (page) => {
      await openTab(page, 'Dates')
      await page.getByRole('button', { name: 'Add extra hours' }).click()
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
  { name: 'booking-page-error', path: '/booking-page', state: 'error' },
  { name: 'qr-code', path: '/booking-page/qr-code' },
])
