import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Inquiry } from '@/api/generated'
import { buildRateCard } from '@/api/rateCards'
import { toInstant } from '@/formatting/time'
import { makeInquiry, TIME_ZONE, WEDDING_DATE } from '@test/bridalFactories'
import { makeBooking, makeBusiness, makeClient } from '@test/factories'
import type { FakeApi } from '@test/fakeApi'
import { makeRates } from '@test/productionFactories'
import { renderScreen } from '@test/renderScreen'

import { InquiryScreen } from './InquiryScreen'

function renderInquiry(inquiry: Inquiry, seed?: (api: FakeApi) => void) {
  return renderScreen(<InquiryScreen inquiryId={inquiry.id} />, {
    business: makeBusiness({ timezone: TIME_ZONE }),
    seed: (api) => {
      api.insert('inquiries', inquiry)
      seed?.(api)
    },
  })
}

async function bookInquiry() {
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Book with a quote' })).toBeEnabled(),
  )
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Book with a quote' })))
  await screen.findByText('Booked, with a draft quote')
}

test('one tap makes a requested party booking that is ready on time, with a quote', async () => {
  const { api, waitForSync } = await renderInquiry(makeInquiry())

  await bookInquiry()
  await waitForSync()

  const [booking] = api.list('bookings')
  expect(booking).toMatchObject({
    status: 'requested',
    start_at: toInstant(WEDDING_DATE, 6 * 60 + 45, TIME_ZONE),
    end_at: toInstant(WEDDING_DATE, 13 * 60, TIME_ZONE),
  })
  expect(api.list('documents')).toMatchObject([{ type: 'quote', booking_ids: [booking?.id] }])
})

test('an inquiry from a known client adds no second client', async () => {
  const client = makeClient({ name: 'nina castell', email: 'nina@example.com' })
  const { api, waitForSync } = await renderInquiry(makeInquiry(), (api) =>
    api.insert('clients', client),
  )

  await bookInquiry()
  await waitForSync()

  expect(api.list('clients')).toHaveLength(1)
})

test('a shoot becomes a production without a timeline', async () => {
  const { api, waitForSync } = await renderInquiry(
    makeInquiry({ kind: 'production', headcount: 2 }),
  )

  await bookInquiry()
  await waitForSync()

  expect(api.list('bookings')).toMatchObject([{ kind: 'production' }])
  expect(api.list('timelines')).toEqual([])
})

test('a shoot lasts a working day, past the ready-by time', async () => {
  const { api, waitForSync } = await renderInquiry(
    makeInquiry({ kind: 'production', headcount: 2 }),
  )

  await bookInquiry()
  await waitForSync()

  expect(api.list('bookings')).toMatchObject([{ custom_duration_min: 10 * 60 }])
})

test('a shoot is quoted from the rate card', async () => {
  const { api, waitForSync } = await renderInquiry(
    makeInquiry({ kind: 'production', headcount: 2 }),
    (api) => api.insert('rate_cards', buildRateCard({ name: 'Commercial', rates: makeRates() })),
  )

  await bookInquiry()
  await waitForSync()

  const amounts = api.list('documents')[0]?.line_items.map(({ unit_cents }) => unit_cents)
  expect(amounts).toEqual([80000, 16000, 5000])
})

test('the other bookings of that day are listed', async () => {
  const client = makeClient({ name: 'Imani Cole' })
  const booking = makeBooking({ client, start_at: toInstant(WEDDING_DATE, 17 * 60, TIME_ZONE) })

  await renderInquiry(makeInquiry(), (api) => api.insert('bookings', booking))

  expect(await screen.findByText('Imani Cole')).toBeOnTheScreen()
})

test('a decline that fails keeps the message and says so', async () => {
  const { api } = await renderInquiry(makeInquiry())
  api.failRoute('POST /inquiries/:id/decline', 409, 'inquiry_not_open')

  await fireEvent.press(await screen.findByRole('button', { name: 'Decline' }))
  await fireEvent.press(await screen.findByRole('button', { name: 'Send and decline' }))

  expect(await screen.findByText('This inquiry has already been answered.')).toBeOnTheScreen()
  expect(screen.getByDisplayValue(/Hi Nina/)).toBeOnTheScreen()
})
