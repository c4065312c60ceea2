import { router } from 'expo-router'
import { View } from 'react-native'

import { isHold, isReleasedHold } from '@/api/bookingRules'
import { useBookingEdits } from '@/api/bookings'
import { useBookingDocumentsQuery } from '@/api/documents'
import type { Booking, Project } from '@/api/generated'
import { Button, useToast } from '@/components'
import { BookingFooter } from '@/features/bookings/detail/BookingFooter'
import { useBookingTransitions } from '@/features/bookings/useBookingTransitions'
import { HoldButtons } from '@/features/holds/HoldButtons'
import { useHoldActions } from '@/features/holds/useHoldActions'
import { useFormatters } from '@/formatting/useFormatters'

import { BillDaysButton } from '../billing/BillDaysButton'
import { findBookingInvoice, listOpenLines } from '../billing/dayLines'

type Props = { booking: Booking; project: Project | undefined }

export function DayFooter({ booking, project }: Props) {
  const format = useFormatters()
  const { restoreHold } = useHoldActions()
  const documents = useBookingDocumentsQuery(booking.id).data ?? []
  const invoice = findBookingInvoice(booking, documents)
  const { status } = booking

  if (isHold(booking)) {
    return (
      <View className="flex-row gap-3">
        <HoldButtons hold={booking} />
      </View>
    )
  }
  if (isReleasedHold(booking)) {
    return (
      <Button
        variant="outline"
        icon="bookmark-outline"
        label="Hold again"
        onPress={() => restoreHold(booking)}
      />
    )
  }
  if (status === 'confirmed' || status === 'checked_in')
    return <TimeClockButton booking={booking} />
  if (status === 'requested') return <BookingFooter booking={booking} />
  if (invoice) {
    return (
      <Button
        variant="outline"
        icon="receipt-outline"
        label="View invoice"
        onPress={() => router.push(`/documents/${invoice.id}`)}
      />
    )
  }
  if (project && listOpenLines(booking, project, documents, format).length > 0) {
    return <BillDaysButton project={project} label="Invoice days" />
  }
  return <BookingFooter booking={booking} />
}

/** Records the actual call or wrap. Unlike an appointment's button, it opens no camera. */
function TimeClockButton({ booking }: { booking: Booking }) {
  const format = useFormatters()
  const showToast = useToast()
  const { transitionBooking } = useBookingEdits()
  const { undoLastTransition } = useBookingTransitions()
  const isCheckedIn = booking.status === 'checked_in'

  function recordTime() {
    transitionBooking(booking, isCheckedIn ? 'check-out' : 'check-in')
    showToast({
      message: `${isCheckedIn ? 'Wrapped' : 'Checked in'} at ${format.formatTime(new Date())}`,
      action: { label: 'Undo', onPress: () => void undoLastTransition(booking) },
    })
  }

  return (
    <Button
      icon={isCheckedIn ? 'flag-outline' : 'time-outline'}
      label={isCheckedIn ? 'Wrap' : 'Check in'}
      onPress={recordTime}
    />
  )
}
