import { router } from 'expo-router'
import { View } from 'react-native'

import { useBookingsByStatusQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { Button, ListItem, PagedListCard, SectionHeader, Text } from '@/components'
import { describeWork } from '@/features/bookings/bookingText'
import { useBookingTransitions } from '@/features/bookings/useBookingTransitions'
import { useFormatters } from '@/formatting/useFormatters'

const INITIAL_ROW_COUNT = 5

export function RequestsSection() {
  const requestedBookings = useBookingsByStatusQuery('requested').data ?? []
  // A hold waits for the client's decision, not the artist's.
  const requests = requestedBookings.filter(({ hold_rank }) => hold_rank === null)
  if (requests.length === 0) return null

  return (
    <>
      <SectionHeader title="Requests" detail={`${requests.length} pending`} />
      <PagedListCard
        testID="requests"
        items={requests}
        renderItem={(booking) => <RequestRow key={booking.id} booking={booking} />}
        initialRowCount={INITIAL_ROW_COUNT}
        moreLabel="Show more requests"
      />
    </>
  )
}

function RequestRow({ booking }: { booking: Booking }) {
  const format = useFormatters()
  const { confirmBooking, cancelBooking } = useBookingTransitions()
  const { name } = booking.client
  const notes = [
    booking.items.some(({ price_cents }) => price_cents === null) && 'Priced by quote',
    booking.checkout_expires_at && 'Waiting for their deposit',
  ].filter((note) => typeof note === 'string')

  return (
    <View className="flex-row flex-wrap items-center">
      <View className="grow basis-24">
        <ListItem
          title={name}
          subtitle={`${format.formatDateTime(booking.start_at)}\n${describeWork(booking)}`}
          onPress={() => router.push(`/bookings/${booking.id}`)}
          showChevron={false}
        >
          {notes.map((note) => (
            <Text key={note} variant="small" weight="medium" color="warning">
              {note}
            </Text>
          ))}
        </ListItem>
      </View>
      <View className="ml-auto flex-row py-1.5">
        <Button
          variant="ghost"
          size="small"
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          onPress={() => void cancelBooking(booking)}
        />
        <Button
          variant="tonal"
          size="small"
          label="Confirm"
          accessibilityLabel={`Confirm ${name}`}
          onPress={() => confirmBooking(booking)}
        />
      </View>
    </View>
  )
}
