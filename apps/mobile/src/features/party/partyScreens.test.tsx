import { fireEvent, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { PartyAnswer, PartyMember } from '@/api/generated'
import { BookingDetailScreen } from '@/features/bookings/detail/BookingDetailScreen'
import { makePartyAnswer, makeTimeline, makeWedding, TIME_ZONE } from '@test/bridalFactories'
import { makeBusiness, makeClient } from '@test/factories'
import { renderScreen } from '@test/renderScreen'
import { pressButton, pressButtons } from '@test/userActions'

import { NewMemberScreen } from './MemberEditorScreen'
import { MemberScreen } from './MemberScreen'

const client = makeClient({ name: 'Dana Reyes' })
const booking = makeWedding(client, 2)
const elena = booking.party_members[1] as PartyMember

function renderWedding(element: ReactElement, answer?: Partial<PartyAnswer>) {
  return renderScreen(element, {
    business: makeBusiness({ timezone: TIME_ZONE }),
    seed: (api) => {
      api.insert('clients', client)
      api.insert('bookings', booking)
      api.insert('timelines', makeTimeline(booking))
      if (answer)
        api.insert('party_answers', makePartyAnswer({ booking_id: booking.id, ...answer }))
    },
  })
}

test('an allergy shows on the booking before its answer is matched', async () => {
  await renderWedding(<BookingDetailScreen bookingId={booking.id} />, {
    name: 'Lena',
    allergies: 'Lanolin',
  })

  expect(await screen.findByText(/Lena’s allergy: Lanolin/)).toBeOnTheScreen()
})

test('a matched answer’s allergy is the member’s', async () => {
  await renderWedding(<BookingDetailScreen bookingId={booking.id} />, {
    name: 'Lena',
    allergies: 'Lanolin',
  })

  await pressButton(/^Lena/)
  await pressButton('Match to Elena')

  expect(await screen.findByText(/Elena’s allergy: Lanolin/)).toBeOnTheScreen()
})

test('a new person gets the guests’ service and a place in the timeline', async () => {
  const { api, waitForSync } = await renderWedding(<NewMemberScreen bookingId={booking.id} />)

  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Zuri')
  await pressButton('Save person')
  await screen.findByText('Booking saved')
  await waitForSync()

  const zuri = api.get('bookings', booking.id).party_members.at(-1)
  expect(api.list('timelines')[0]?.entries).toContainEqual(
    expect.objectContaining({ party_member_id: zuri?.id, duration_min: 45 }),
  )
})

test('a member becomes a client with their allergy', async () => {
  const { api, waitForSync } = await renderWedding(
    <MemberScreen bookingId={booking.id} memberId={elena.id} />,
    { party_member_id: elena.id, allergies: 'Lanolin' },
  )
  await screen.findByText(/Lanolin/)

  await pressButton(/Save as a client/)
  await waitForSync()

  const clientId = api.get('bookings', booking.id).party_members[1]?.client_id ?? ''
  expect(api.get('clients', clientId)).toMatchObject({ name: 'Elena', allergies: 'Lanolin' })
})

test('a photo from the library is saved to the member', async () => {
  const { api, adapters, waitForSync } = await renderWedding(
    <MemberScreen bookingId={booking.id} memberId={elena.id} />,
  )
  jest.mocked(adapters.camera.pickPhotos).mockResolvedValue([{ uri: 'cache://photo' }])

  await pressButtons(/Add a photo/, 'Choose from library')
  await screen.findByLabelText(/^Photo of Elena 1/)
  await waitForSync()

  expect(api.list('photos')).toMatchObject([{ booking_id: booking.id, party_member_id: elena.id }])
})
