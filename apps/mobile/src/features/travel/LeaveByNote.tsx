import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { Icon, Text } from '@/components'
import { formatDuration, toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'

import { getDepartureTime } from './departure'

type Props = { booking: Booking }

export function LeaveByNote({ booking }: Props) {
  const format = useFormatters()
  const departureTime = getDepartureTime(booking)
  const hasEnded = toEpochMs(booking.end_at) <= useNow().getTime()
  if (!departureTime || hasEnded) return null

  return (
    <View className="mt-0.5 flex-row items-center gap-1.5">
      <Icon name="car-outline" size={16} color="primary" />
      <Text variant="small" color="textSecondary" className="shrink">
        <Text weight="semibold" color="primary">
          Leave by {format.formatTime(departureTime)}
        </Text>
        {` · ${formatDuration(booking.travel_before_min)}`}
      </Text>
    </View>
  )
}
