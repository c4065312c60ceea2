import type { Page } from '@playwright/test'

import { getDocument } from '@/api/generated'

import { defineScenarios, type Artist } from '../harness'

function toDocumentPath(key: string, suffix = '') {
  return (artist: Artist) => `/documents/${artist.getDemoId('documents', key)}${suffix}`
}

function toPagePath(key: string) {
  return async (artist: Artist) => {
    const path = { document_id: artist.getDemoId('documents', key) }
    return `/pay/${(await getDocument({ client: artist.client, path })).data.public_token}`
  }
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click()
  }
}

const invoicePath = toDocumentPath('wedding')
const editorPath = toDocumentPath('wedding', '/edit')

defineScenarios([
  { name: 'invoices', path: '/money' },
  { name: 'unpaid', path: '/money?filter=unpaid' },
  { name: 'quotes', path: '/money?section=quotes' },
  { name: 'no-match', path: '/money?filter=void' },
  { name: 'empty-offline', path: '/money?section=quotes', account: 'new', state: 'offline' },
  { name: 'loading', path: '/money', state: 'loading' },
  { name: 'error', path: '/money', state: 'error' },
  { name: 'invoice', path: invoicePath, fullPage: true },
  { name: 'invoice-paid', path: toDocumentPath('dana-trial') },
  { name: 'quote', path: toDocumentPath('open-quote') },
  { name: 'menu', path: toDocumentPath('open-quote'), steps: pressButtons('More actions') },
  { name: 'send', path: invoicePath, steps: pressButtons('Send link') },
  { name: 'record-payment', path: invoicePath, steps: pressButtons('Record payment') },
  { name: 'payment', path: invoicePath, steps: pressButtons(/Transfer/) },
  { name: 'refund', path: invoicePath, steps: pressButtons(/Transfer/, 'Record a refund') },
  { name: 'preview', path: toDocumentPath('draft', '/preview') },
  { name: 'editor', path: editorPath, fullPage: true },
  { name: 'line-item', path: editorPath, steps: pressButtons(/Party makeup 5/) },
  { name: 'add-line', path: editorPath, steps: pressButtons('Add line item') },
  {
    name: 'editor-errors',
    path: (artist) => `/documents/new?client_id=${artist.getDemoId('clients', 'Lena Fischer')}`,
    steps: pressButtons('Save draft'),
  },
  { name: 'settings', path: '/invoice-settings', fullPage: true },
  { name: 'page-invoice', surface: 'public', path: toPagePath('wedding'), fullPage: true },
  { name: 'page-quote', surface: 'public', path: toPagePath('open-quote'), fullPage: true },
  { name: 'page-overdue', surface: 'public', path: toPagePath('editorial') },
])
