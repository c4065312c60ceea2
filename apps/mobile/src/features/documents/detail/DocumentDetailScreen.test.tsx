import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Document } from '@/api/generated'
import { makeDocument } from '@test/documentFactories'
import { makeClient } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { pressButton, pressButtons } from '@test/userActions'

import { DocumentDetailScreen } from './DocumentDetailScreen'

const client = makeClient()

function renderDetail(document: Document) {
  return renderScreen(<DocumentDetailScreen documentId={document.id} />, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('documents', document)
    },
  })
}

test('a payment of 50.00 on 198.00 leaves a part-paid balance of 148.00', async () => {
  await renderDetail(makeDocument(client))

  await pressButton('Record payment')
  await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), '50'))
  await pressButton('Save payment')

  expect(await screen.findByText('Part paid')).toBeOnTheScreen()
  expect(screen.getByText('$148.00')).toBeOnTheScreen()
})

test('sending and payments are disabled offline', async () => {
  const { setOnline, waitForSync } = await renderDetail(makeDocument(client))
  await screen.findByText('Event makeup')
  await waitForSync()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Send link' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled()
})

test('sharing a draft hands its link to the share sheet', async () => {
  const draft = makeDocument(client, { status: 'draft' })
  const { adapters } = await renderDetail(draft)

  await pressButton('Send link')
  await pressButton('Share link')

  await waitFor(() =>
    expect(adapters.sharing.shareText).toHaveBeenCalledWith({
      message: expect.stringContaining(`/pay/${draft.id}`),
    }),
  )
})

test('converting a quote opens its invoice', async () => {
  const quote = makeDocument(client, { type: 'quote' })
  const { api } = await renderDetail(quote)

  await pressButton('Make invoice')

  await waitFor(() =>
    expect(mockRouter.push).toHaveBeenCalledWith(
      `/documents/${api.get('documents', quote.id).invoice_id}`,
    ),
  )
})

test('an invoice is voided after a confirmation', async () => {
  const invoice = makeDocument(client)
  const { api } = await renderDetail(invoice)

  await pressButtons('More actions', 'Void invoice')
  await screen.findByText('Void INV-0042?')
  await pressButton('Void invoice')

  await screen.findByText('INV-0042 is void')
  expect(api.get('documents', invoice.id).status).toBe('void')
})

test('duplicating an invoice opens the copy', async () => {
  const { api } = await renderDetail(makeDocument(client))

  await pressButtons('More actions', 'Duplicate')

  await screen.findByText('Copied to a new draft')
  expect(mockRouter.push).toHaveBeenCalledWith(`/documents/${api.list('documents')[1]?.id}`)
})

test('a link is revoked after a confirmation', async () => {
  const invoice = { ...makeDocument(client), public_url: 'https://brushbook.example/pay/token' }
  const { api } = await renderDetail(invoice)

  await pressButtons('More actions', 'Revoke link')
  await screen.findByText('Revoke the link?')
  await pressButton('Revoke link')

  await screen.findByText('Link revoked')
  expect(api.get('documents', invoice.id).public_url).toBeNull()
})

test('the PDF goes to the share sheet under the invoice’s number', async () => {
  const { api, adapters } = await renderDetail(makeDocument(client))
  api.setRoute('GET /documents/:id/pdf', () => [])

  await pressButtons('More actions', 'Share PDF')

  await waitFor(() =>
    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'INV-0042.pdf', mimeType: 'application/pdf' }),
    ),
  )
})
