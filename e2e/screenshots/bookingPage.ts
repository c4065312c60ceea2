import type { Page } from '@playwright/test'

import { createBlockedDate, createService, getPagePreview, updateBusiness } from '@/api/generated'

import { type Artist, defineScenarios, getLocalDate, type Scenario } from '../harness'
import { getManageUrl } from '../harness/publicPages'

const LONG_NAME = 'Anastasia Featherstonehaugh-Okonkwo Bridal and Editorial Artistry'

async function openTimes(page: Page) {
  await page.getByRole('checkbox', { name: /^Event makeup/ }).check()
  await page.getByRole('button', { name: 'Choose a time' }).click()
}

async function chooseTime(page: Page) {
  await openTimes(page)
  await page.getByRole('button', { name: 'Next month' }).click()
  await page.getByRole('radio').nth(2).check()
}

async function fillDetails(page: Page) {
  await chooseTime(page)
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByLabel('Full name').fill('Noor Haddad')
  await page.getByLabel('Email').fill('noor@example.com')
  await page.getByLabel('Message').fill('A winter gala. Soft bronze eyes, please.')
  await page.getByLabel('accept the policies').check()
}

async function submitDetails(page: Page) {
  await page.getByRole('button', { name: 'Continue to payment' }).click()
}

async function leaveCheckout(page: Page) {
  await fillDetails(page)
  await submitDetails(page)
  await page.getByText('Fake Stripe').waitFor()
  await page.getByRole('link', { name: 'Back' }).click()
  await page.getByText('Pay to finish booking').waitFor()
}

async function payDeposit(page: Page) {
  await fillDetails(page)
  await submitDetails(page)
  await page.getByRole('button', { name: 'Pay', exact: true }).click()
  await page.getByRole('link', { name: 'View your booking' }).click()
}

async function getPreviewPath({ client }: Artist) {
  return (await getPagePreview({ client })).data.url
}

const scenarios: (Omit<Scenario, 'path'> & Partial<Scenario>)[] = [
  { name: 'services' },
  { name: 'services-full', fullPage: true },
  { name: 'time', steps: chooseTime },
  { name: 'details', steps: fillDetails, fullPage: true },
  { name: 'awaiting-deposit', steps: leaveCheckout, fullPage: true },
  {
    name: 'move',
    steps: async (page) => {
      await payDeposit(page)
      await page.getByRole('link', { name: 'Change time' }).click()
    },
  },
  {
    name: 'cancel',
    steps: async (page) => {
      await payDeposit(page)
      await page.getByRole('link', { name: 'Cancel booking' }).click()
    },
  },
  { name: 'confirmed-party', path: (artist) => getManageUrl(artist, 'wedding') },
  { name: 'requested', path: (artist) => getManageUrl(artist, 'request'), fullPage: true },
  { name: 'cancelled', path: (artist) => getManageUrl(artist, 'cancelled') },
  { name: 'inquiry-sent', path: ({ business }) => `${business.page_url}/ask/sent` },
  {
    name: 'details-error',
    steps: async (page) => {
      await fillDetails(page)
      await page.getByLabel('Email').fill('noor@example')
      await submitDetails(page)
    },
  },
  {
    name: 'details-offline',
    steps: async (page) => {
      await fillDetails(page)
      await page.context().setOffline(true)
      await submitDetails(page)
    },
  },
  {
    name: 'fully-booked',
    prepare: ({ client }) =>
      createBlockedDate({ client, body: { date: getLocalDate(0), end_date: getLocalDate(366) } }),
    steps: openTimes,
  },
  {
    name: 'light-brand-long-names',
    account: 'new',
    prepare: async ({ client }) => {
      await updateBusiness({ client, body: { name: LONG_NAME, brand_color: '#FFF3C4' } })
      await createService({
        client,
        body: { name: LONG_NAME, duration_min: 135, price_cents: 125050 },
      })
    },
    path: getPreviewPath,
  },
  {
    name: 'light-brand-time',
    prepare: ({ client }) => updateBusiness({ client, body: { brand_color: '#FFFBE6' } }),
    steps: chooseTime,
  },
  {
    name: 'dark-brand',
    prepare: ({ client }) => updateBusiness({ client, body: { brand_color: '#0A0A0A' } }),
  },
  { name: 'preview-empty', account: 'new', path: getPreviewPath },
  { name: 'not-found', path: '/book/nobody' },
  { name: 'revoked-link', path: '/manage/revoked' },
  { name: 'sign-in-link', path: '/open/verify?code=sample' },
]

defineScenarios(
  scenarios.map((scenario) => ({
    surface: 'public',
    path: (artist) => artist.business.page_url,
    ...scenario,
  })),
)
