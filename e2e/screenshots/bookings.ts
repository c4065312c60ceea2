import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { createClient } from '@/api/generated'

import { type Artist, defineScenarios, getLocalInstant } from '../harness'

const FREE_CLIENT_LIMIT = 25

function getBookingPath(key: string, suffix = '') {
  return ({ getDemoId }: Artist) => `/bookings/${getDemoId('bookings', key)}${suffix}`
}

function getNewBookingPath(query = '') {
  return ({ getDemoId }: Artist) =>
    `/bookings/new?client_id=${getDemoId('clients', 'Sofía Álvarez')}${query}`
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).click()
  }
}

async function fillClientList({ client }: Artist) {
  for (let number = 1; number <= FREE_CLIENT_LIMIT; number += 1) {
    await createClient({ client, body: { name: `Client ${number}` } })
  }
}

defineScenarios([
  { name: 'detail', path: getBookingPath('wedding') },
  { name: 'detail-full', path: getBookingPath('wedding'), fullPage: true },
  { name: 'detail-menu', path: getBookingPath('wedding'), steps: pressButtons('More actions') },
  { name: 'detail-money', path: getBookingPath('wedding'), steps: pressButtons('Jump to money') },
  { name: 'detail-request', path: getBookingPath('quote-request'), fullPage: true },
  { name: 'detail-conflict', path: getBookingPath('conflict') },
  { name: 'detail-completed', path: getBookingPath('editorial') },
  { name: 'detail-cancelled', path: getBookingPath('cancelled') },
  { name: 'detail-offline', path: getBookingPath('imani-upcoming'), state: 'offline' },
  { name: 'detail-loading', path: getBookingPath('wedding'), state: 'loading' },
  { name: 'detail-error', path: getBookingPath('wedding'), state: 'error' },
  { name: 'detail-missing', path: `/bookings/${randomUUID()}` },
  { name: 'reschedule', path: getBookingPath('imani-today', '/reschedule') },
  { name: 'client-picker', path: '/bookings/new' },
  { name: 'new-client', path: '/bookings/new', steps: pressButtons('New client') },
  { name: 'editor', path: getNewBookingPath() },
  { name: 'editor-party-full', path: getBookingPath('wedding', '/edit'), fullPage: true },
  { name: 'editor-loading', path: getBookingPath('wedding', '/edit'), state: 'loading' },
  { name: 'editor-production', path: getBookingPath('production', '/edit') },
  { name: 'service-picker', path: getNewBookingPath(), steps: pressButtons('Add service') },
  {
    name: 'service-picker-empty',
    path: '/bookings/new',
    account: 'new',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 5 } })
      await page.getByRole('button', { name: 'Add service' }).click()
    },
  },
  { name: 'service-on-booking', path: getNewBookingPath(), steps: pressButtons(/^Event makeup/) },
  {
    name: 'conflict-sheet',
    path: getNewBookingPath(`&start_at=${getLocalInstant(1, '16:30')}`),
    steps: pressButtons('Remove Event makeup', 'Add service', /^Event makeup/, 'Save booking'),
  },
  {
    name: 'conflict-sheet-long-job',
    path: getNewBookingPath(`&start_at=${getLocalInstant(0, '12:15')}`),
    steps: pressButtons('Remove Event makeup', 'Add service', /^Event makeup/, 'Save booking'),
  },
  { name: 'client-picker-empty', path: '/bookings/new', account: 'new' },
  {
    name: 'editor-errors',
    path: '/bookings/new',
    account: 'new',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 5 } })
      await page.getByRole('button', { name: 'Save booking' }).click()
    },
  },
  {
    name: 'client-limit',
    path: '/bookings/new',
    account: 'new',
    prepare: fillClientList,
    steps: pressButtons('New client'),
  },
])
