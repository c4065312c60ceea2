import { createClient, createDocument, sendDocument } from '@/api/generated'

import { defineScenarios, type Artist } from '../harness'

async function viewInvoiceOfLongName({ client }: Artist) {
  const name = 'Maria-Alexandrina Featherstonehaugh-Cholmondeley de la Cruz'
  const { data } = await createClient({ client, body: { name } })
  const line_items = [{ description: 'Campaign', qty: '1', unit_cents: 1_250_000 }]
  const draft = await createDocument({
    client,
    body: { type: 'invoice', client_id: data.id, line_items },
  })
  const invoice = await sendDocument({
    client,
    path: { document_id: draft.data.id },
    body: { channel: 'link' },
  })
  await fetch(String(invoice.data.public_url))
}

defineScenarios([
  { name: 'bell', path: '/' },
  { name: 'list', path: '/activity' },
  { name: 'long-name', path: '/activity', account: 'new', prepare: viewInvoiceOfLongName },
  { name: 'empty', path: '/activity', account: 'new' },
  { name: 'offline', path: '/activity', state: 'offline' },
  { name: 'loading', path: '/activity', state: 'loading' },
  { name: 'error', path: '/activity', state: 'error' },
])
