import { router } from 'expo-router'
import { View } from 'react-native'

import {
  Avatar,
  Badge,
  EmptyState,
  ListCard,
  ListItem,
  ScreenList,
  SectionHeader,
} from '@/components'
import { BookingStatusBadge } from '@/features/bookings/BookingStatusBadge'
import { useFormatters } from '@/formatting/useFormatters'

import {
  listAppointments,
  MINUTES_PER_DAY,
  type DayEntry,
  type DayLayout,
  type TimeOff,
} from './dayLayout'
import { describeEntry } from './entryAppearance'

type Props = { days: DayLayout[]; today: string; onRefresh: () => unknown; onBook: () => void }

export function AgendaList({ days, today, onRefresh, onBook }: Props) {
  const format = useFormatters()

  function renderTimeOff({ id, reason, startMin, endMin }: TimeOff) {
    const hours =
      endMin - startMin === MINUTES_PER_DAY
        ? 'All day'
        : `${format.formatMinuteOfDay(startMin)}–${format.formatMinuteOfDay(endMin)}`
    return (
      <ListItem key={id} dense icon="moon-outline" title={reason || 'Time off'} subtitle={hours} />
    )
  }

  function renderEntry(entry: DayEntry) {
    const { booking } = entry
    const { timeRange, summary, accessibilityLabel } = describeEntry(entry, format)
    const hasStatusBadge = booking.status !== 'confirmed'
    return (
      <ListItem
        key={booking.id}
        title={booking.client.name}
        leading={<Avatar name={booking.client.name} />}
        titleColor={entry.hasConflict ? 'danger' : 'text'}
        subtitle={`${timeRange} · ${summary}`}
        accessibilityLabel={accessibilityLabel}
        onPress={() => router.push(`/bookings/${booking.id}`)}
      >
        {(hasStatusBadge || entry.hasConflict || entry.hasAllergy) && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {hasStatusBadge && <BookingStatusBadge booking={booking} />}
            {entry.hasConflict && <Badge tone="danger" icon="alert-circle" label="Conflict" />}
            {entry.hasAllergy && <Badge tone="danger" icon="warning" label="Allergy" />}
          </View>
        )}
      </ListItem>
    )
  }

  return (
    <ScreenList
      data={days.filter((day) => listAppointments(day).length + day.timeOff.length > 0)}
      keyExtractor={(day) => day.date}
      onRefresh={onRefresh}
      renderItem={({ item: day }) => (
        <View className="gap-3 pb-3">
          <SectionHeader
            title={format.formatDate(day.date, 'long')}
            detail={day.date === today ? 'Today' : undefined}
          />
          <ListCard>
            {[...day.timeOff.map(renderTimeOff), ...listAppointments(day).map(renderEntry)]}
          </ListCard>
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          motif="calendar"
          title="Nothing booked"
          message="These weeks are wide open. Add a booking, or share your page to fill them."
          action={{ label: 'New booking', icon: 'add', onPress: onBook }}
        />
      }
    />
  )
}
