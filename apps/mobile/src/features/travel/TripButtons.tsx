import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { Button } from '@/components'
import { useClientContact } from '@/features/bookings/useClientContact'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { buildOnMyWayText } from './departure'
import { useOpenMaps } from './useOpenMaps'

type Props = { booking: Booking }

/** Shown for a confirmed booking away from the studio, from the day before. */
export function TripButtons({ booking }: Props) {
  const format = useFormatters()
  const openMaps = useOpenMaps(booking.address)
  const { composeMessage } = useClientContact(booking.client)
  const isSoon = format.toWallClock(booking.start_at).date <= addDaysToDate(format.getToday(), 1)
  const hasTrip = booking.location_type !== 'studio' && booking.status === 'confirmed'
  if (!hasTrip || !isSoon || (!openMaps && !composeMessage)) return null

  return (
    <View className="flex-row flex-wrap gap-2">
      {openMaps && (
        <Button
          variant="tonal"
          size="small"
          icon="navigate-outline"
          label="Directions"
          className="grow"
          onPress={openMaps}
        />
      )}
      {composeMessage && (
        <Button
          variant="tonal"
          size="small"
          icon="chatbubble-outline"
          label="On my way"
          className="grow"
          onPress={() => composeMessage(buildOnMyWayText(booking, new Date(), format))}
        />
      )}
    </View>
  )
}
