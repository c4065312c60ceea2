import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { Button, IconButton } from '@/components'
import { RebookButton } from '@/features/series/RebookButton'

import { CheckInButton } from '../CheckInButton'
import { useBookingTransitions } from '../useBookingTransitions'
import { useClientContact } from '../useClientContact'

type Props = { booking: Booking }

export function BookingFooter({ booking }: Props) {
  const { message } = useClientContact(booking.client)

  return (
    <View className="flex-row gap-3">
      {message && booking.status !== 'requested' && (
        <IconButton
          variant="outline"
          size="large"
          icon="chatbubble-outline"
          label="Send a message"
          onPress={message}
        />
      )}
      <NextStepButtons booking={booking} />
    </View>
  )
}

function NextStepButtons({ booking }: Props) {
  const { confirmBooking, cancelBooking, undoLastTransition } = useBookingTransitions()
  const { status } = booking

  if (status === 'requested') {
    return (
      <>
        <Button
          className="flex-1"
          variant="outline"
          label="Decline"
          onPress={() => void cancelBooking(booking)}
        />
        <Button className="flex-1" label="Confirm" onPress={() => confirmBooking(booking)} />
      </>
    )
  }
  if (status === 'confirmed' || status === 'checked_in') return <CheckInButton booking={booking} />
  if (status !== 'completed' && booking.previous_status !== null) {
    return (
      <Button
        className="flex-1"
        variant="outline"
        icon="arrow-undo-outline"
        label="Reopen booking"
        onPress={() => void undoLastTransition(booking)}
      />
    )
  }
  return <RebookButton booking={booking} />
}
