import type { Page } from '@playwright/test'

import { defineScenarios, type Scenario } from '../harness'

const SETUP: Pick<Scenario, 'path' | 'account'> = { path: '/setup', account: 'no-business' }

async function fillBusiness(page: Page) {
  await page.getByLabel('Your name').fill('Ada Lane')
  await page.getByLabel('Business name').fill('Ada Lane Artistry')
  await page.getByRole('img', { name: 'Available' }).waitFor()
}

async function openBrandStep(page: Page) {
  await fillBusiness(page)
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByRole('radio', { name: 'Forest' }).click()
  await page.getByLabel('Tagline').fill('Bridal and editorial makeup · Brooklyn')
}

async function openWorkStep(page: Page) {
  await openBrandStep(page)
  await page.getByRole('button', { name: 'Continue' }).click()
}

async function chooseWorkTypes(page: Page) {
  await openWorkStep(page)
  await page.getByRole('checkbox', { name: 'Bridal', exact: true }).click()
  await page.getByRole('checkbox', { name: 'Editorial' }).click()
}

defineScenarios([
  { ...SETUP, name: 'business', steps: fillBusiness },
  {
    ...SETUP,
    name: 'slug-taken',
    steps: async (page, { business }) => {
      await page.getByLabel('Page address').fill(business.slug)
      await page.getByRole('alert').waitFor()
    },
  },
  { ...SETUP, name: 'brand', steps: openBrandStep },
  { ...SETUP, name: 'work', steps: openWorkStep },
  { ...SETUP, name: 'starters', steps: chooseWorkTypes, fullPage: true },
  {
    ...SETUP,
    name: 'edit-starter',
    steps: async (page) => {
      await chooseWorkTypes(page)
      await page.getByRole('button', { name: 'Edit Bridal trial' }).click()
    },
  },
  {
    ...SETUP,
    name: 'invalid',
    steps: (page) => page.getByRole('button', { name: 'Continue' }).click(),
  },
  { ...SETUP, name: 'offline', state: 'offline' },
  { ...SETUP, name: 'loading', state: 'loading' },
  { ...SETUP, name: 'error', state: 'error' },
])
