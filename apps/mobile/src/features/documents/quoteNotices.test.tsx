import { fireEvent, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { Booking, Document } from '@/api/generated'
import { makeDocument } from '@test/documentFactories'
import { makeBooking, makeClient } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { DocumentNotice } from './detail/DocumentNotice'
import { NewDocumentScreen } from './editor/NewDocumentScreen'
import { QuoteRequestNotice } from './QuoteRequestNotice'

const client = makeClient()

function renderWithRecords(element: ReactElement, booking: Booking, documents: Document[] = []) {
  return renderScreen(element, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('bookings', booking)
      documents.forEach((document) => api.insert('documents', document))
    },
  })
}

test('a request for a quote-only service leads to a new quote', async () => {
  const items = [{ name: 'Prosthetic application', duration_min: 180, price_cents: null }]
  const request = makeBooking({ client, status: 'requested', items })
  await renderWithRecords(<QuoteRequestNotice booking={request} />, request)

  fireEvent.press(await screen.findByText('They’re waiting for a price'))

  expect(mockRouter.push).toHaveBeenCalledWith({
    pathname: '/documents/new',
    params: { type: 'quote', booking_id: request.id },
  })
})

test('a request with an unsent quote leads to that quote', async () => {
  const request = makeBooking({ client, status: 'requested' })
  const quote = makeDocument(client, { type: 'quote', status: 'draft', booking_ids: [request.id] })
  await renderWithRecords(<QuoteRequestNotice booking={request} />, request, [quote])

  fireEvent.press(await screen.findByText('They don’t have your quote yet'))

  expect(mockRouter.push).toHaveBeenCalledWith(`/documents/${quote.id}`)
})

test('a new invoice says when its total differs from the accepted quote', async () => {
  const booking = makeBooking({ client })
  const quote = makeDocument(client, {
    type: 'quote',
    status: 'accepted',
    booking_ids: [booking.id],
  })

  await renderWithRecords(<NewDocumentScreen params={{ booking_id: booking.id }} />, booking, [
    quote,
  ])

  expect(await screen.findByText('They accepted $198.00.')).toBeOnTheScreen()
})

test('a draft warns of a line without a price', async () => {
  const line_items = [{ description: 'Prosthetic application', qty: '1', unit_cents: 0 }]
  const quote = makeDocument(client, { type: 'quote', status: 'draft', line_items })

  await renderScreen(<DocumentNotice document={quote} />)

  expect(screen.getByText('A line has no price.')).toBeOnTheScreen()
})
