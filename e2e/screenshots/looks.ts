import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { type Artist, defineScenarios } from '../harness'
import { choosePortraits } from '../harness/portraits'

const getPath =
  (table: string, key: string, suffix = '') =>
  (artist: Artist) =>
    `/${table}/${artist.getDemoId(table, key)}${suffix}`
const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last()

async function openCheckOut(page: Page, step?: RegExp) {
  await choosePortraits(page, getButton(page, 'Check in'))
  await getButton(page, 'Skip photos').click()
  await choosePortraits(page, getButton(page, 'Check out'), 'gold')
  await getButton(page, 'Next: look').waitFor()
  if (step) await page.getByRole('tab', { name: step }).click()
}

const isoldePath = getPath('looks', 'production')
const visitPath = getPath('bookings', 'bridget-upcoming')

defineScenarios([
  { name: 'record', path: isoldePath },
  { name: 'record-full', path: getPath('looks', 'salt-orchard-wrapped'), fullPage: true },
  { name: 'record-client', path: getPath('looks', 'imani-past'), fullPage: true },
  { name: 'record-wound', path: getPath('looks', 'low-tide-2') },
  { name: 'record-loading', path: isoldePath, state: 'loading', statePaths: /looks/ },
  { name: 'record-error', path: isoldePath, state: 'error', statePaths: /looks/ },
  { name: 'record-missing', path: `/looks/${randomUUID()}` },
  { name: 'editor-continuity', path: getPath('looks', 'production', '/edit') },
  { name: 'editor', path: getPath('looks', 'dana-trial', '/edit'), fullPage: true },
  { name: 'editor-new', path: getPath('bookings', 'sofia-past', '/look'), fullPage: true },
  {
    name: 'product-suggestions',
    path: getPath('bookings', 'sofia-past', '/look'),
    steps: (page) => getButton(page, 'Add a product').click(),
  },
  {
    name: 'product-allergy',
    path: getPath('bookings', 'sofia-past', '/look'),
    steps: async (page) => {
      await getButton(page, 'Add a product').click()
      await page.getByRole('textbox', { name: 'Product' }).fill('Lanolin lip balm')
    },
  },
  { name: 'booking-last-time', path: visitPath, fullPage: true },
  { name: 'booking-party', path: getPath('bookings', 'wedding'), fullPage: true },
  { name: 'client-overview', path: getPath('clients', 'Dana Reyes') },
  { name: 'client-skin', path: getPath('clients', 'Dana Reyes', '?tab=skin'), fullPage: true },
  { name: 'check-out-photos', path: visitPath, steps: (page) => openCheckOut(page) },
  { name: 'check-out-look', path: visitPath, steps: (page) => openCheckOut(page, /^Look/) },
  { name: 'check-out-balance', path: visitPath, steps: (page) => openCheckOut(page, /^Balance/) },
  { name: 'check-out-rebook', path: visitPath, steps: (page) => openCheckOut(page, /^Rebook/) },
])
