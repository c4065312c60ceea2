import { screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { Booking } from '@/api/generated'
import { addMinutesToInstant } from '@/formatting/time'
import { makeTimeline, makeWedding, TIME_ZONE } from '@test/bridalFactories'
import { makeBooking, makeBusiness, makeClient } from '@test/factories'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { OnTheDayScreen } from './OnTheDayScreen'
import { TimelineScreen } from './TimelineScreen'

const client = makeClient({ name: 'Dana Reyes' })

function changeMember(booking: Booking, name: string, fields: object): Booking {
  const party_members = booking.party_members.map((member) =>
    member.name === name ? { ...member, ...fields } : member,
  )
  return { ...booking, party_members }
}

function renderWedding(
  Screen: (props: { bookingId: string }) => ReactElement,
  booking: Booking,
  otherBookings: Booking[] = [],
) {
  return renderScreen(<Screen bookingId={booking.id} />, {
    business: makeBusiness({ timezone: TIME_ZONE }),
    seed: (api) => {
      api.insert('clients', client)
      api.insert('timelines', makeTimeline(booking))
      for (const record of [booking, ...otherBookings]) api.insert('bookings', record)
    },
  })
}

async function addBreakAndSave() {
  await pressButton(/^Elena/)
  await pressButton('Add a break after')
  await pressButton('Save timeline')
}

test('saving a longer plan moves the booking’s start', async () => {
  const booking = makeWedding(client)
  const { api, waitForSync } = await renderWedding(TimelineScreen, booking)

  await addBreakAndSave()
  await screen.findByRole('button', { name: 'Send timeline' })
  await waitForSync()

  expect(api.get('bookings', booking.id).start_at).toBe(addMinutesToInstant(booking.start_at, -15))
})

test('a plan that grows into another booking asks about the conflict', async () => {
  const booking = makeWedding(client)
  const earlierBooking = makeBooking({
    client,
    start_at: addMinutesToInstant(booking.start_at, -30),
    items: [{ name: 'Lashes', duration_min: 30 }],
  })
  await renderWedding(TimelineScreen, booking, [earlierBooking])

  await addBreakAndSave()

  expect(await screen.findByText('This time is already booked')).toBeOnTheScreen()
})

test('an impossible plan says whose ready-by time causes it', async () => {
  await renderWedding(
    TimelineScreen,
    changeMember(makeWedding(client), 'Elena', { ready_by_min: 330 }),
  )

  expect(
    await screen.findByText(/To have Elena ready by 5:30.AM you would arrive at 4:30.AM/),
  ).toBeOnTheScreen()
})

test('running 10 minutes late shifts the rest and shows the new finish, offline', async () => {
  const { setOnline } = await renderWedding(OnTheDayScreen, makeWedding(client))
  await screen.findByText('Now')
  await setOnline(false)

  await pressButton('Running 10 minutes late')

  expect(screen.getByText(/Finishing at 1:10.PM/)).toBeOnTheScreen()
  expect(screen.getByText(/Next: Priya at 7:55.AM/)).toBeOnTheScreen()
})

test('a delay warns of a member who would miss their own ready-by time', async () => {
  await renderWedding(
    OnTheDayScreen,
    changeMember(makeWedding(client), 'Elena', { ready_by_min: 470 }),
  )

  await pressButton('Running 10 minutes late')

  expect(
    screen.getByText(/Elena must be ready by 7:50.AM, but now finishes at 7:55.AM/),
  ).toBeOnTheScreen()
})

test('ticking someone off brings up the next person with their allergy', async () => {
  await renderWedding(
    OnTheDayScreen,
    changeMember(makeWedding(client), 'Priya', { allergies: 'Lanolin' }),
  )

  await pressButton('Elena is done')

  expect(screen.getByRole('button', { name: 'Priya is done' })).toBeOnTheScreen()
  expect(screen.getByText(/Allergy: Lanolin/)).toBeOnTheScreen()
})
