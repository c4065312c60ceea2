import { makeDocument } from '@test/documentFactories'
import { makeBooking, makeClient } from '@test/factories'

import { listBookingLines, subtractInvoicedLines } from './bookingLines'

const partyItem = { name: 'Party makeup', duration_min: 45, price_cents: 12000 }
const partyLine = { description: 'Party makeup', unit_cents: 12000 }

test('equal services share one line', () => {
  const booking = makeBooking({ items: [partyItem, partyItem] })

  expect(listBookingLines(booking)).toEqual([{ ...partyLine, qty: '2' }])
})

test('a quote-only service starts at 0', () => {
  const booking = makeBooking({ items: [{ ...partyItem, price_cents: null }] })

  expect(listBookingLines(booking)).toEqual([{ ...partyLine, qty: '1', unit_cents: 0 }])
})

test('a second invoice starts with what the first did not bill', () => {
  const invoice = makeDocument(makeClient(), { line_items: [{ ...partyLine, qty: '5' }] })

  const lines = subtractInvoicedLines([{ ...partyLine, qty: '6' }], [invoice])

  expect(lines).toEqual([{ ...partyLine, qty: '1' }])
})
