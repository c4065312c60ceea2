import { act, fireEvent, screen } from '@testing-library/react-native'

import { makeDocument } from '@test/documentFactories'
import { makeBooking, makeClient } from '@test/factories'
import type { FakeApi } from '@test/fakeApi'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { EditDocumentScreen } from './EditDocumentScreen'
import { NewDocumentScreen } from './NewDocumentScreen'

const client = makeClient()
const item = { name: 'Event makeup', duration_min: 60, price_cents: 10000 }
const booking = { ...makeBooking({ items: [item, item] }), client, client_id: client.id }
const invoice = makeDocument(client, { status: 'draft' })

function seedRecords(api: FakeApi) {
  api.insert('clients', client)
  api.insert('bookings', booking)
}

async function renderInvoiceForBooking() {
  const rendered = await renderScreen(<NewDocumentScreen params={{ booking_id: booking.id }} />, {
    seed: seedRecords,
  })
  await screen.findByText('Event makeup')
  return rendered
}

async function renderSavedInvoice(document = invoice) {
  return renderScreen(<EditDocumentScreen documentId={document.id} />, {
    seed: (api) => {
      seedRecords(api)
      api.insert('documents', document)
    },
  })
}

async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}

test('the totals follow the discount and the tax as they are typed', async () => {
  await renderInvoiceForBooking()

  await typeText('Discount', '20')
  await typeText('Tax', '10')

  expect(screen.getByText('Tax, 10% of $180.00')).toBeOnTheScreen()
  expect(screen.getAllByText('$198.00')).toHaveLength(2)
})

test('a discount above the subtotal is not saved', async () => {
  const { api } = await renderInvoiceForBooking()

  await typeText('Discount', '200.01')
  await pressButton('Save draft')

  expect(await screen.findByText('More than the subtotal')).toBeOnTheScreen()
  expect(api.list('documents')).toEqual([])
})

test('a draft saved offline gets its number on reconnecting', async () => {
  const { api, setOnline, waitForSync } = await renderInvoiceForBooking()
  await setOnline(false)

  await pressButton('Save draft')
  await setOnline(true)
  await waitForSync()

  expect(api.list('documents')).toMatchObject([{ number: 'INV-0001', booking_id: booking.id }])
})

test('an edit keeps what another device changed meanwhile', async () => {
  const { api, waitForSync } = await renderSavedInvoice()
  await typeText('Tax', '8.875')
  await act(async () => void api.update('documents', invoice.id, { notes: 'From the tablet' }))

  await pressButton('Save draft')
  await waitForSync()

  expect(api.get('documents', invoice.id)).toMatchObject({
    tax_rate_bp: 887.5,
    notes: 'From the tablet',
  })
})

test('a void invoice has no form', async () => {
  await renderSavedInvoice({ ...invoice, status: 'void' })

  expect(await screen.findByText('This invoice is void')).toBeOnTheScreen()
})
