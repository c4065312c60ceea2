import { fireEvent, screen } from '@testing-library/react-native'

import type { Booking } from '@/api/generated'
import { makePartyAnswer } from '@test/bridalFactories'
import { makeBooking, makeClient, makeInstant } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { CalendarScreen } from './CalendarScreen'

function renderCalendar(bookings: Booking[]) {
  return renderScreen(<CalendarScreen />, {
    seed: (api) => {
      for (const booking of bookings) {
        api.insert('clients', makeClient(booking.client))
        api.insert('bookings', booking)
      }
    },
  })
}

test('opens a booking from the day view', async () => {
  const booking = makeBooking({ start_at: makeInstant('10:00') })
  await renderCalendar([booking])

  fireEvent.press(await screen.findByRole('button', { name: /^Dana Reyes/ }))

  expect(mockRouter.push).toHaveBeenCalledWith(`/bookings/${booking.id}`)
})

test('starts a booking at the tapped hour', async () => {
  await renderCalendar([])

  fireEvent.press(await screen.findByRole('button', { name: /^Book .* at 2:00 PM$/ }))

  expect(mockRouter.push).toHaveBeenCalledWith({
    pathname: '/bookings/new',
    params: { start_at: makeInstant('14:00') },
  })
})

test('an empty day says how to add a booking', async () => {
  await renderCalendar([])

  expect(await screen.findByText('Tap a time to book it')).toBeOnTheScreen()
})

test('names an allergy on the entry', async () => {
  const client = makeClient({ allergies: 'Latex' })
  await renderCalendar([makeBooking({ client, start_at: makeInstant('10:00') })])

  expect(await screen.findByRole('button', { name: /^Dana Reyes.*Allergy$/ })).toBeOnTheScreen()
})

test('names an allergy that only a party answer holds', async () => {
  const booking = makeBooking({ kind: 'party', start_at: makeInstant('10:00') })
  await renderScreen(<CalendarScreen />, {
    seed: (api) => {
      api.insert('clients', makeClient(booking.client))
      api.insert('bookings', booking)
      api.insert('party_answers', makePartyAnswer({ booking_id: booking.id, allergies: 'Latex' }))
    },
  })

  expect(await screen.findByRole('button', { name: /^Dana Reyes.*Allergy$/ })).toBeOnTheScreen()
})

test('counts the conflicts of the day', async () => {
  await renderCalendar(
    ['13:00', '13:30'].map((time) => makeBooking({ start_at: makeInstant(time) })),
  )

  expect(await screen.findByText('1 conflict')).toBeOnTheScreen()
})

test('lists a later week in the list view', async () => {
  await renderCalendar([makeBooking({ start_at: makeInstant('10:00', 20) })])

  fireEvent.press(screen.getByRole('button', { name: 'Calendar view, Day' }))
  fireEvent.press(await screen.findByRole('radio', { name: 'List' }))

  expect(await screen.findByText('Dana Reyes')).toBeOnTheScreen()
})
