import { screen } from '@testing-library/react-native'

import { makeBooking, makeInstant } from '@test/factories'
import { renderScreen } from '@test/renderScreen'

import { LeaveByNote } from './LeaveByNote'

function renderNote(dayOffset: number) {
  const booking = makeBooking({ start_at: makeInstant('10:00', dayOffset), travel_before_min: 30 })
  return renderScreen(<LeaveByNote booking={booking} />)
}

test('the departure is the start less the travel time', async () => {
  await renderNote(1)

  expect(screen.getByText('Leave by 9:30 AM')).toBeOnTheScreen()
})

test('a booking that has ended has no departure', async () => {
  await renderNote(-1)

  expect(screen.queryByText(/Leave by/)).not.toBeOnTheScreen()
})
