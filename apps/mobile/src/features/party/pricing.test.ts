import { applyDocumentPatch } from '@/api/documentChanges'
import type { Booking, BridalSettings, Document } from '@/api/generated'
import { buildNewDraft } from '@/features/documents/editor/newDraft'
import { makeBridalSettings, makeWedding, TIME_ZONE } from '@test/bridalFactories'
import { makeBusiness, makeClient } from '@test/factories'

import { getPartyTerms, type JobTerms } from './jobTerms'
import { getBalanceDueDate, listFeeLines, listHeadcountChanges } from './pricing'

const TODAY = '2037-01-10'
const client = makeClient()
const settings = makeBridalSettings({ early_start_fee_cents: 5000 })
const wedding = { ...makeWedding(client), travel_fee_cents: 6000 }

function makePricing(overrides: Partial<BridalSettings> = {}, artist_names = ['Maren']) {
  return {
    settings: { ...settings, ...overrides },
    timeline: { artist_names },
    timeZone: TIME_ZONE,
  }
}

function buildInvoice(
  booking: Booking,
  terms: JobTerms = getPartyTerms(booking, makePricing(), TODAY, false),
): Document {
  return buildNewDraft({
    type: 'invoice',
    business: makeBusiness({ tax_rate_bp: 0 }),
    settings: { default_net_days: 14, default_notes: '' },
    today: TODAY,
    clientId: '',
    bookingRecords: { booking, terms, documents: [], payments: [], expenses: [] },
  })
}

test('250 + 6 × 125 + 50 early + 60 travel is 1,110.00, with a deposit of 333.00', () => {
  expect(buildInvoice(wedding)).toMatchObject({
    totals_cents: { total: 111_000 },
    deposit_cents: 33_300,
  })
})

test('one more person makes 1,235.00, and the paid deposit leaves 902.00', () => {
  const draft = buildInvoice(wedding)
  // Sending freezes the deposit.
  const invoice = {
    ...draft,
    deposit_percent: null,
    totals_cents: { ...draft.totals_cents, paid: 33_300 },
  }

  const line_items = listHeadcountChanges(makeWedding(client, 7), invoice, settings)

  expect(applyDocumentPatch(invoice, { line_items })).toMatchObject({
    deposit_cents: 33_300,
    totals_cents: { total: 123_500, balance: 90_200 },
  })
})

test('an invoice that matches the party needs no change', () => {
  expect(listHeadcountChanges(wedding, buildInvoice(wedding), settings)).toEqual([])
})

test('a small party is topped up to the minimum', () => {
  const lines = listFeeLines(makeWedding(client, 1), makePricing({ minimum_cents: 60_000 }))

  expect(lines).toEqual([
    { description: 'Top-up to the booking minimum', qty: '1', unit_cents: 22_500 },
  ])
})

test('a person who joins a small party comes out of the top-up', () => {
  const pricing = makePricing({ minimum_cents: 60_000 })
  const booking = makeWedding(client, 1)
  const invoice = buildInvoice(booking, getPartyTerms(booking, pricing, TODAY, false))

  const line_items = listHeadcountChanges(makeWedding(client, 2), invoice, pricing.settings)

  expect(applyDocumentPatch(invoice, { line_items }).totals_cents.total).toBe(60_000)
})

test('each artist after the first is charged', () => {
  const pricing = makePricing({ extra_artist_fee_cents: 10_000 }, ['Maren', 'Jo', 'Kit'])

  expect(listFeeLines(wedding, pricing)).toContainEqual({
    description: 'Extra artist',
    qty: '2',
    unit_cents: 10_000,
  })
})

test('arriving exactly at the early-start time is not early', () => {
  expect(listFeeLines(wedding, makePricing({ early_start_before_min: 6 * 60 + 45 }))).toEqual([])
})

test('the balance is due the set number of days before the wedding', () => {
  expect(buildInvoice(wedding).due_date).toBe('2037-05-30')
})

test('the balance of a wedding at short notice is due today', () => {
  expect(getBalanceDueDate(wedding, makePricing(), '2037-06-10')).toBe('2037-06-10')
})

test('a client who is exempt from deposits is asked for none', () => {
  const terms = getPartyTerms(wedding, makePricing(), TODAY, true)

  expect(buildInvoice(wedding, terms).deposit_cents).toBe(0)
})

test('the invoice goes to the project’s payer', () => {
  const payer = makeClient({ name: 'Elena Reyes' })

  expect(buildInvoice(wedding, { payerId: payer.id }).client_id).toBe(payer.id)
})
