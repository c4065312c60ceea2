import type { Page } from '@playwright/test'

import { connectPaymentAccount, createPayment, getPayment } from '@/api/generated'

import { defineScenarios, type Artist } from '../harness'
import {
  type DisputeStatus,
  payInvoiceWithDelay,
  setDisputeStatus,
  settlePayment,
} from '../harness/fakeStripe'
import { getDocumentUrl, getManageUrl } from '../harness/publicPages'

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

const getPayPagePath = (artist: Artist) => getDocumentUrl(artist, 'wedding')

async function getCheckoutPath(artist: Artist) {
  return `${await getPayPagePath(artist)}/checkout`
}

function disputeDeposit(status: DisputeStatus) {
  return async ({ client, getDemoId }: Artist) => {
    const path = { payment_id: getDemoId('payments', 'wedding-deposit') }
    await setDisputeStatus((await getPayment({ client, path })).data, status)
  }
}

async function createPendingPayment(artist: Artist) {
  return `/payments/${(await payInvoiceWithDelay(artist, 'wedding')).id}`
}

async function createFailedPayment(artist: Artist) {
  const payment = await payInvoiceWithDelay(artist, 'wedding')
  await settlePayment(payment, 'failed')
  return `/payments/${payment.id}`
}

/** The artist records cash while the client's payment of the whole balance is pending. */
async function createOverpayment(artist: Artist) {
  const payment = await payInvoiceWithDelay(artist, 'wedding')
  const document_id = artist.getDemoId('documents', 'wedding')
  await createPayment({
    client: artist.client,
    body: { document_id, method: 'cash', amount_cents: 10_000 },
  })
  await settlePayment(payment, 'paid')
  return `/payments/${payment.id}`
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
  { name: 'detail-loading', path: getPaymentPath, state: 'loading' },
  { name: 'detail-error', path: getPaymentPath, state: 'error' },
  { name: 'detail-offline', path: getPaymentPath, state: 'offline' },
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
  { name: 'account-error', path: '/card-payments', state: 'error' },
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
  { name: 'dispute-open', path: getPaymentPath, prepare: disputeDeposit('needs_response') },
  { name: 'dispute-lost', path: getPaymentPath, prepare: disputeDeposit('lost') },
  { name: 'pending', path: createPendingPayment },
  { name: 'failed', path: createFailedPayment },
  { name: 'overpaid', path: createOverpayment },
  { name: 'overpaid-invoice', path: getInvoicePath, prepare: createOverpayment, fullPage: true },
  {
    name: 'earnings-flagged',
    path: '/money',
    prepare: async (artist) => {
      await createOverpayment(artist)
      await disputeDeposit('needs_response')(artist)
    },
    fullPage: true,
  },
  { name: 'page-onboarding-return', surface: 'public', path: '/open/card-payments' },
  { name: 'page-invoice', surface: 'public', path: getPayPagePath },
  { name: 'page-manage', surface: 'public', path: (artist) => getManageUrl(artist, 'wedding') },
  { name: 'page-amount', surface: 'public', path: getCheckoutPath },
  {
    name: 'page-retry',
    surface: 'public',
    path: async (artist) => `${await getCheckoutPath(artist)}?retry`,
  },
  {
    name: 'page-pending',
    surface: 'public',
    path: getCheckoutPath,
    steps: pressButtons('Continue to payment', 'settles later'),
  },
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
