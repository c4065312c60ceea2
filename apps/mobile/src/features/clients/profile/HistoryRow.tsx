import { router } from 'expo-router'
import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { ListItem, Text } from '@/components'
import { BookingStatusBadge } from '@/features/bookings/BookingStatusBadge'
import { describeWork, listCharges, sumPrices } from '@/features/bookings/bookingText'
import { BookingThumbnails } from '@/features/photos/BookingThumbnails'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { booking: Booking }

export function HistoryRow({ booking }: Props) {
  const format = useFormatters()
  const { date } = format.toWallClock(booking.start_at)
  const [year, , day] = date.split('-')
  const priceCents = sumPrices(listCharges(booking))
  const details = [
    format.getToday().startsWith(`${year}-`) ? format.formatTime(booking.start_at) : year,
    priceCents > 0 && format.formatMoney(priceCents),
  ]

  return (
    <ListItem
      title={describeWork(booking)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <View className="min-w-9 items-center">
          <Text variant="title3">{Number(day)}</Text>
          <Text variant="overline" color="textSecondary">
            {format.formatDate(date, 'monthShort')}
          </Text>
        </View>
      }
      trailing={
        <BookingThumbnails booking={booking} fallback={<BookingStatusBadge booking={booking} />} />
      }
      showChevron={false}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  )
}
