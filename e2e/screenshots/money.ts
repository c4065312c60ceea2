import type { Page } from '@playwright/test'

import {
  createClient,
  createDocument,
  createPayment,
  getDocument,
  updateBusiness,
  voidDocument,
} from '@/api/generated'

import { defineScenarios, goOffline, type Artist } from '../harness'
import { getDocumentUrl } from '../harness/publicPages'

function toDocumentPath(key: string, suffix = '') {
  return (artist: Artist) => `/documents/${artist.getDemoId('documents', key)}${suffix}`
}

function toPagePath(key: string) {
  return (artist: Artist) => getDocumentUrl(artist, key)
}

function voidDemoDocument(key: string) {
  return ({ client, getDemoId }: Artist) =>
    voidDocument({ client, path: { document_id: getDemoId('documents', key) } })
}

/** A part-paid invoice in rupiah, whose amounts are far wider than the demo's. */
async function createWideInvoice({ client }: Artist) {
  await updateBusiness({ client, body: { currency: 'IDR' } })
  const client_id = (await createClient({ client, body: { name: 'Ayu Lestari' } })).data.id
  const line_items = [{ description: 'Party makeup', qty: '12', unit_cents: 2_450_000 }]
  const body = { client_id, line_items, tax_rate_bp: 1100 }
  const invoice = (await createDocument({ client, body })).data
  await createPayment({ client, body: { document_id: invoice.id, amount_cents: 12_500_000 } })
  return (await getDocument({ client, path: { document_id: invoice.id } })).data
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click()
  }
}

function waitForText(text: string) {
  return (page: Page) => page.getByText(text).last().waitFor()
}

const invoicePath = toDocumentPath('wedding')
const editorPath = toDocumentPath('wedding', '/edit')

defineScenarios([
  { name: 'invoices', steps: waitForText('INV-0043'), path: '/money?section=invoices' },
  {
    name: 'unpaid',
    steps: waitForText('Due later'),
    path: '/money?section=invoices&filter=unpaid',
  },
  { name: 'quotes', steps: waitForText('Odile Marsh'), path: '/money?section=quotes' },
  {
    name: 'no-match',
    steps: waitForText('No void invoices'),
    path: '/money?section=invoices&filter=void',
  },
  {
    name: 'empty',
    path: '/money?section=quotes',
    account: 'new',
    steps: waitForText('No quotes yet'),
  },
  {
    name: 'offline',
    path: invoicePath,
    steps: async (page) => {
      await waitForText('Payments')(page)
      await goOffline(page)
    },
  },
  { name: 'loading', path: '/money?section=invoices', state: 'loading' },
  { name: 'error', path: '/money?section=invoices', state: 'error' },
  { name: 'invoice', steps: waitForText('Payments'), path: invoicePath, fullPage: true },
  { name: 'invoice-paid', steps: waitForText('Payments'), path: toDocumentPath('dana-trial') },
  { name: 'quote', steps: waitForText('Kit fee'), path: toDocumentPath('open-quote') },
  { name: 'menu', path: toDocumentPath('open-quote'), steps: pressButtons('More actions') },
  { name: 'send', path: invoicePath, steps: pressButtons('Send link') },
  { name: 'record-payment', path: invoicePath, steps: pressButtons('Record payment') },
  { name: 'payment', path: toDocumentPath('hana-wedding'), steps: pressButtons(/Transfer/) },
  {
    name: 'refund',
    path: toDocumentPath('hana-wedding'),
    steps: pressButtons(/Transfer/, 'Record a refund'),
  },
  {
    name: 'preview',
    path: toDocumentPath('draft', '/preview'),
    steps: (page) => page.frameLocator('iframe').getByText('Balance due').waitFor(),
  },
  { name: 'editor', steps: waitForText('Line items'), path: editorPath, fullPage: true },
  { name: 'line-item', path: editorPath, steps: pressButtons(/Party makeup 5/) },
  { name: 'add-line', path: editorPath, steps: pressButtons('Add line item') },
  {
    name: 'editor-errors',
    path: (artist) => `/documents/new?client_id=${artist.getDemoId('clients', 'Lena Fischer')}`,
    steps: pressButtons('Save draft'),
  },
  { name: 'home', path: '/', steps: (page) => page.getByText('INV-0041').scrollIntoViewIfNeeded() },
  {
    name: 'booking',
    path: (artist) => `/bookings/${artist.getDemoId('bookings', 'wedding')}`,
    steps: (page) => page.getByRole('button', { name: 'New invoice' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'client',
    path: (artist) => `/clients/${artist.getDemoId('clients', 'Dana Reyes')}?tab=documents`,
    steps: waitForText('INV-0042'),
  },
  {
    name: 'client-figures',
    path: (artist) => `/clients/${artist.getDemoId('clients', 'Dana Reyes')}`,
    steps: waitForText('$511'),
  },
  { name: 'settings', path: '/invoice-settings', fullPage: true },
  { name: 'settings-error', path: '/invoice-settings', state: 'error' },
  { name: 'empty-offline', path: '/money?section=quotes', account: 'new', state: 'offline' },
  { name: 'invoices-empty', path: '/money?section=invoices', account: 'new' },
  { name: 'editor-new-account', path: '/documents/new', account: 'new' },
  {
    name: 'wide-invoice',
    account: 'new',
    path: async (artist) => `/documents/${(await createWideInvoice(artist)).id}`,
    fullPage: true,
  },
  {
    name: 'wide-invoices',
    account: 'new',
    prepare: createWideInvoice,
    path: '/money?section=invoices',
    fullPage: true,
  },
  {
    name: 'wide-earnings',
    account: 'new',
    prepare: createWideInvoice,
    path: '/money',
    fullPage: true,
  },
  {
    name: 'wide-page',
    surface: 'public',
    account: 'new',
    path: async (artist) => String((await createWideInvoice(artist)).public_url),
    fullPage: true,
  },
  { name: 'invoice-draft', path: toDocumentPath('draft') },
  { name: 'invoice-overdue', path: toDocumentPath('editorial') },
  { name: 'quote-accepted', path: toDocumentPath('accepted-quote') },
  { name: 'invoice-loading', path: invoicePath, state: 'loading' },
  { name: 'invoice-error', path: invoicePath, state: 'error' },
  {
    name: 'preview-error',
    path: toDocumentPath('draft', '/preview'),
    state: 'error',
    statePaths: /preview$/,
  },
  { name: 'page-invoice', surface: 'public', path: toPagePath('wedding'), fullPage: true },
  { name: 'page-quote', surface: 'public', path: toPagePath('open-quote'), fullPage: true },
  { name: 'page-overdue', surface: 'public', path: toPagePath('editorial') },
  { name: 'page-paid', surface: 'public', path: toPagePath('dana-trial') },
  {
    name: 'page-decline',
    surface: 'public',
    path: toPagePath('open-quote'),
    steps: (page) => page.getByText('Decline this quote').click(),
    fullPage: true,
  },
  {
    name: 'invoice-void',
    path: toDocumentPath('noor-past'),
    prepare: voidDemoDocument('noor-past'),
  },
])
