import type { Page } from '@playwright/test'

import { connectPaymentAccount, getDocument, getManageLink } from '@/api/generated'

import { defineScenarios, type Artist } from '../harness'

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click()
  }
}

function waitForText(text: string) {
  return (page: Page) => page.getByText(text).last().waitFor()
}

function reachStage(stage: string) {
  return async ({ client }: Artist) => {
    const { url } = (await connectPaymentAccount({ client })).data
    await fetch(url, { method: 'POST', body: new URLSearchParams({ stage }) })
  }
}

const getPaymentPath = ({ getDemoId }: Artist) =>
  `/payments/${getDemoId('payments', 'wedding-deposit')}`
const getInvoicePath = ({ getDemoId }: Artist) => `/documents/${getDemoId('documents', 'wedding')}`

async function getPayPagePath({ client, getDemoId }: Artist) {
  const path = { document_id: getDemoId('documents', 'wedding') }
  return `/pay/${(await getDocument({ client, path })).data.public_token}`
}

async function getCheckoutPath(artist: Artist) {
  return `${await getPayPagePath(artist)}/checkout`
}

async function getManageUrl({ client, getDemoId }: Artist) {
  const path = { booking_id: getDemoId('bookings', 'wedding') }
  return String((await getManageLink({ client, path })).data.url)
}

defineScenarios([
  { name: 'earnings', path: '/money', steps: waitForText('Gross') },
  {
    name: 'earnings-no-match',
    path: '/money?filter=refunded',
    steps: waitForText('No payments match'),
  },
  { name: 'earnings-empty', path: '/money', account: 'new', steps: waitForText('No payments yet') },
  { name: 'earnings-offline', path: '/money', state: 'offline' },
  { name: 'earnings-loading', path: '/money', state: 'loading' },
  { name: 'earnings-error', path: '/money', state: 'error' },
  { name: 'export', path: '/earnings-report' },
  { name: 'detail', path: getPaymentPath, steps: waitForText('Stripe fee') },
  { name: 'refund', path: getPaymentPath, steps: pressButtons('Refund to their card') },
  {
    name: 'code',
    path: getInvoicePath,
    steps: async (page) => {
      await pressButtons(/Show a code/)(page)
      await waitForText('They scan it')(page)
    },
  },
  { name: 'account-active', path: '/card-payments' },
  { name: 'account-new', path: '/card-payments', account: 'new' },
  {
    name: 'account-verifying',
    path: '/card-payments',
    account: 'new',
    prepare: reachStage('verifying'),
  },
  {
    name: 'account-restricted',
    path: '/card-payments',
    account: 'new',
    prepare: reachStage('restricted'),
  },
  { name: 'page-invoice', surface: 'public', path: getPayPagePath },
  { name: 'page-manage', surface: 'public', path: getManageUrl },
  { name: 'page-amount', surface: 'public', path: getCheckoutPath },
  {
    name: 'page-paid',
    surface: 'public',
    path: getCheckoutPath,
    steps: async (page) => {
      await page.getByRole('radio', { name: /^15%/ }).check()
      await pressButtons('Continue to payment', /^Pay$/)(page)
      await waitForText('Payment received')(page)
    },
  },
])
