import { View } from 'react-native'

import { getBusyInterval, type Interval } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import { HatchedBlock, Text } from '@/components'
import { removeDayPeriod } from '@/formatting/dayPeriod'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

const HALF_HOUR_MS = 30 * 60_000
const COLUMN_COUNT = 4
const MAX_CONFLICT_COUNT = 3
// A bar that is narrower than this fraction of the axis has its name beside it.
const MIN_LABELLED_WIDTH = 0.3

/** Covers `bookings` with COLUMN_COUNT equal columns, each a multiple of half an hour. */
function getAxis(bookings: Booking[]): Interval {
  const intervals = bookings.map(getBusyInterval)
  const earliestMs = Math.min(...intervals.map(({ startMs }) => startMs))
  const latestMs = Math.max(...intervals.map(({ endMs }) => endMs))
  const startMs = Math.floor(earliestMs / HALF_HOUR_MS) * HALF_HOUR_MS
  const columnMs = Math.ceil((latestMs - startMs) / COLUMN_COUNT / HALF_HOUR_MS) * HALF_HOUR_MS
  return { startMs, endMs: startMs + COLUMN_COUNT * columnMs }
}

function getFractions({ startMs, endMs }: Interval, axis: Interval) {
  const axisMs = axis.endMs - axis.startMs
  return { left: (startMs - axis.startMs) / axisMs, width: (endMs - startMs) / axisMs }
}

function toBarStyle({ left, width }: { left: number; width: number }) {
  return { left: `${left * 100}%`, width: `${width * 100}%` } as const
}

type Props = { booking: Booking; conflicts: Booking[] }

export function ConflictTimeline({ booking, conflicts }: Props) {
  const format = useFormatters()
  const bookings = [...conflicts.slice(0, MAX_CONFLICT_COUNT), booking]
  const axis = getAxis(bookings)
  const ticks = Array.from(
    { length: COLUMN_COUNT + 1 },
    (_, index) => axis.startMs + (index * (axis.endMs - axis.startMs)) / COLUMN_COUNT,
  )
  const label = bookings
    .map((row) => `${row.client.name}, ${format.formatTimeRange(row.start_at, row.end_at)}`)
    .join('; ')

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="gap-1 rounded-lg border border-border bg-background py-3"
    >
      <View className="flex-row justify-between">
        {ticks.map((tickMs) => (
          <Text
            key={tickMs}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            className="w-16 text-center"
          >
            {removeDayPeriod(format.formatTime(new Date(tickMs)))}
          </Text>
        ))}
      </View>
      <View className="mx-8 gap-1 py-1">
        <View className="absolute inset-0 flex-row justify-between">
          {ticks.map((tickMs) => (
            <View key={tickMs} className="w-px bg-border" />
          ))}
        </View>
        {bookings.map((row) => (
          <TimelineRow key={row.id} booking={row} axis={axis} isSubject={row === booking} />
        ))}
      </View>
    </View>
  )
}

type RowProps = { booking: Booking; axis: Interval; isSubject: boolean }

function TimelineRow({ booking, axis, isSubject }: RowProps) {
  const busy = getFractions(getBusyInterval(booking), axis)
  const booked = getFractions(
    { startMs: toEpochMs(booking.start_at), endMs: toEpochMs(booking.end_at) },
    axis,
  )
  const busyEnd = busy.left + busy.width
  const isLabelInside = booked.width >= MIN_LABELLED_WIDTH
  const isLabelBefore = !isLabelInside && busy.left > 1 - busyEnd
  const sideSpace = isLabelBefore
    ? { left: 0, width: busy.left }
    : { left: busyEnd, width: 1 - busyEnd }

  return (
    <View className="h-9">
      <HatchedBlock className="absolute h-9" style={toBarStyle(busy)} />
      <View
        className={`absolute h-9 rounded-sm border ${isSubject ? 'border-danger bg-dangerSoft' : 'border-accentBorder bg-accentSoft'}`}
        style={toBarStyle(booked)}
      />
      <View
        className="absolute h-9 justify-center px-2"
        style={toBarStyle(isLabelInside ? booked : sideSpace)}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={isSubject ? 'danger' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className={isLabelBefore ? 'text-right' : ''}
        >
          {booking.client.name}
        </Text>
      </View>
    </View>
  )
}
