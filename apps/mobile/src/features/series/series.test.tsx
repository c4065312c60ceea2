import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { Booking } from '@/api/generated'
import { buildSeries } from '@/api/series'
import { ConflictProvider } from '@/features/bookings/conflicts/ConflictProvider'
import { BookingDetailScreen } from '@/features/bookings/detail/BookingDetailScreen'
import { EditBookingScreen } from '@/features/bookings/editor/EditBookingScreen'
import { toWallClock } from '@/formatting/time'
import { makeBooking, makeClient, makeInstant, TEST_TIME_ZONE } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { RepeatScreen } from './RepeatScreen'

const client = makeClient()
const series = buildSeries({ client_id: client.id })

function renderWithBookings(element: ReactElement, bookings: Booking[]) {
  return renderScreen(<ConflictProvider>{element}</ConflictProvider>, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('series', series)
      for (const booking of bookings) api.insert('bookings', booking)
    },
  })
}

function makeWeeklyBooking(weekIndex: number): Booking {
  const start_at = makeInstant('10:00', 1 + 7 * weekIndex)
  return makeBooking({ client, series_id: series.id, start_at })
}

test('a completed booking is rebooked in two taps', async () => {
  const start_at = makeInstant('10:00', -1)
  const booking = makeBooking({ client, start_at, status: 'completed', travel_fee_cents: 2500 })
  const { api, waitForSync } = await renderWithBookings(
    <BookingDetailScreen bookingId={booking.id} />,
    [booking],
  )

  await pressButton('Book again')
  await pressButton(/^Book .*10:00/)
  await screen.findByText(/^Booked for/)
  await waitForSync()

  expect(api.list('bookings')[1]).toMatchObject({
    start_at: makeInstant('10:00', 27),
    travel_fee_cents: 2500,
  })
})

test('a series keeps its wall-clock time across DST', async () => {
  const booking = makeBooking({ client })
  const { api, waitForSync } = await renderWithBookings(<RepeatScreen bookingId={booking.id} />, [
    booking,
  ])
  fireEvent.press(await screen.findByRole('radio', { name: /^Monthly, on day/ }))
  await pressButton('Increase Every')

  await pressButton('Book 6 visits')
  await waitForSync()

  const starts = api.list('bookings').map(({ start_at }) => start_at)
  expect(new Set(starts.map((start) => new Date(start).getUTCHours()))).toEqual(new Set([14, 15]))
  expect(new Set(starts.map((start) => toWallClock(start, TEST_TIME_ZONE).minuteOfDay))).toEqual(
    new Set([600]),
  )
})

describe('a conflicting date', () => {
  const booking = makeBooking({ client })
  const other = makeBooking({
    client: makeClient({ name: 'Imani Cole' }),
    start_at: makeInstant('10:30', 8),
  })

  test('is listed and skipped', async () => {
    await renderWithBookings(<RepeatScreen bookingId={booking.id} />, [booking, other])

    expect(await screen.findByText(/^Overlaps Imani Cole/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Book 5 visits' })).toBeOnTheScreen()
  })

  test('is booked once ticked', async () => {
    const { api, waitForSync } = await renderWithBookings(<RepeatScreen bookingId={booking.id} />, [
      booking,
      other,
    ])
    fireEvent.press(await screen.findByText(/^Overlaps Imani Cole/))

    await pressButton('Book 6 visits')
    await waitForSync()

    expect(api.list('bookings')).toHaveLength(8)
  })
})

describe('the second of three bookings', () => {
  const second = makeWeeklyBooking(1)
  const bookings = [makeWeeklyBooking(0), second, makeWeeklyBooking(2)]

  test.each([
    ['Only this visit', ['', 'Bring lashes', '']],
    ['This and 1 following visit', ['', 'Bring lashes', 'Bring lashes']],
  ])('is edited offline with "%s"', async (choice, expectedNotes) => {
    const { api, setOnline, waitForSync } = await renderWithBookings(
      <EditBookingScreen bookingId={second.id} />,
      bookings,
    )
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Bring lashes')
    await waitForSync()
    await setOnline(false)

    await pressButton('Save booking')
    fireEvent.press(await screen.findByRole('radio', { name: choice }))
    await pressButton('Save changes')
    await waitFor(() => expect(mockRouter.back).toHaveBeenCalled())
    await setOnline(true)
    await waitForSync()

    expect(api.list('bookings').map(({ notes }) => notes)).toEqual(expectedNotes)
  })

  test('is cancelled with all following', async () => {
    const { api, waitForSync } = await renderWithBookings(
      <BookingDetailScreen bookingId={second.id} />,
      bookings,
    )
    await screen.findByText('Every week')

    await pressButton('More actions')
    await pressButton('Cancel this and all following')
    await pressButton('Cancel 2 visits')
    await screen.findByText('2 visits cancelled')
    await waitForSync()

    expect(api.list('bookings').map(({ status }) => status)).toEqual([
      'confirmed',
      'cancelled',
      'cancelled',
    ])
  })
})
