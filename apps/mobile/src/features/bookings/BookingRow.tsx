import { router } from 'expo-router'
import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { Avatar, Badge, ListItem } from '@/components'
import { LeaveByNote } from '@/features/travel/LeaveByNote'
import { useFormatters } from '@/formatting/useFormatters'

import { BookingStatusBadge } from './BookingStatusBadge'
import { describeWork } from './bookingText'
import { useAllergyCheck } from './useAllergyCheck'

type Props = { booking: Booking; showDate?: boolean; hasConflict?: boolean }

export function BookingRow({ booking, showDate = false, hasConflict = false }: Props) {
  const format = useFormatters()
  const checkAllergy = useAllergyCheck()
  const hasAllergy = checkAllergy(booking)
  const { client, start_at, end_at, status } = booking
  const timeText = showDate
    ? `${format.formatDate(start_at, 'weekdayShort')} ${format.formatDateTime(start_at)}`
    : format.formatTimeRange(start_at, end_at)
  // Beside a badge, one line is too narrow for both the time and the work.
  const separator = hasAllergy || hasConflict || status !== 'confirmed' ? '\n' : ' · '

  return (
    <ListItem
      title={client.name}
      subtitle={`${timeText}${separator}${describeWork(booking)}`}
      leading={<Avatar name={client.name} />}
      trailing={
        <View className="items-end gap-1">
          {status !== 'confirmed' && <BookingStatusBadge booking={booking} />}
          {hasConflict && <Badge tone="danger" icon="alert-circle" label="Conflict" />}
          {hasAllergy && <Badge tone="danger" icon="warning" label="Allergy" />}
        </View>
      }
      showChevron={false}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    >
      {!showDate && <LeaveByNote booking={booking} />}
    </ListItem>
  )
}
