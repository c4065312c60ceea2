import { router } from 'expo-router'
import { View } from 'react-native'

import { isHold, isReleasedHold } from '@/api/bookingRules'
import { useBookingDocumentsQuery } from '@/api/documents'
import type { Booking, Project } from '@/api/generated'
import { Button } from '@/components'
import { BookingFooter } from '@/features/bookings/detail/BookingFooter'
import { HoldButtons } from '@/features/holds/HoldButtons'
import { useHoldActions } from '@/features/holds/useHoldActions'
import { useFormatters } from '@/formatting/useFormatters'

import { BillDaysButton } from '../billing/BillDaysButton'
import { findBookingInvoice, listOpenLines } from '../billing/dayLines'
import { TimeClockButton } from './TimeClockButton'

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
  if (project && !project.rates && status === 'completed') {
    return (
      <Button
        icon="pricetags-outline"
        label="Set rates to invoice"
        onPress={() => router.push(`/projects/${project.id}/rates`)}
      />
    )
  }
  return <BookingFooter booking={booking} />
}
