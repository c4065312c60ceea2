import { useBusiness } from '@/api/business'
import type { Booking } from '@/api/generated'
import { Icon, ListCard, ListItem } from '@/components'
import { getDepartureTime } from '@/features/travel/departure'
import { useOpenMaps } from '@/features/travel/useOpenMaps'
import { formatDuration } from '@/formatting/time'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

import { describeDate, describeLocation, LOCATION_LABELS } from '../bookingText'

type Props = { booking: Booking }

function describeTimes({ start_at, end_at, buffer_min }: Booking, format: Formatters): string {
  const isSameDate = format.toWallClock(start_at).date === format.toWallClock(end_at).date
  const range = isSameDate
    ? format.formatTimeRange(start_at, end_at)
    : `${format.formatTime(start_at)} until ${format.formatDateTime(end_at)}`
  const zone = format.zoneNote ? ` ${format.zoneNote}` : ''
  const buffer = buffer_min > 0 ? `, then ${formatDuration(buffer_min)} buffer` : ''
  return range + zone + buffer
}

function describeTravel({ travel_before_min, travel_after_min }: Booking): string {
  return [
    travel_before_min > 0 && `${formatDuration(travel_before_min)} before`,
    travel_after_min > 0 && `${formatDuration(travel_after_min)} after`,
  ]
    .filter(Boolean)
    .join(' · ')
}

function describeLocationDetails(booking: Booking, studioAddress: string): string {
  const { address, location_type } = booking
  if (!address.trim()) return location_type === 'studio' ? studioAddress : 'No address yet'
  const [, ...otherLines] = address.trim().split('\n')
  return [LOCATION_LABELS[location_type], otherLines.join(', ')].filter(Boolean).join(' · ')
}

export function ScheduleSection({ booking }: Props) {
  const format = useFormatters()
  const business = useBusiness()
  const travelText = describeTravel(booking)
  const departureTime = getDepartureTime(booking)
  const openMaps = useOpenMaps(booking.address)

  return (
    <ListCard>
      <ListItem
        icon="calendar-outline"
        title={describeDate(booking, format)}
        subtitle={describeTimes(booking, format)}
      />
      <ListItem
        icon="location-outline"
        title={describeLocation(booking)}
        subtitle={describeLocationDetails(booking, business.address)}
        trailing={openMaps && <Icon name="navigate-outline" color="primary" />}
        showChevron={false}
        onPress={openMaps}
      />
      {travelText !== '' && (
        <ListItem
          icon="car-outline"
          title={departureTime ? `Leave by ${format.formatTime(departureTime)}` : 'Travel'}
          subtitle={travelText}
        />
      )}
    </ListCard>
  )
}
