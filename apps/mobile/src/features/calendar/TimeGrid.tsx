import { useRef } from 'react'
import { ScrollView, View } from 'react-native'

import { Badge, Text, useRefreshControl } from '@/components'
import { removeDayPeriod } from '@/formatting/dayPeriod'
import type { WallClock } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { DayColumn } from './DayColumn'
import { listAppointments, MINUTES_PER_DAY, type DayLayout } from './dayLayout'
import { AXIS_WIDTH, getOffset, HOURS } from './gridMetrics'

const DEFAULT_FIRST_MIN = 8 * 60
const LEAD_IN_MIN = 15
// The grid opens on the current time if that is at most this long before the first booking.
const MAX_NOW_LEAD_MIN = 90
const LABEL_CLEARANCE_MIN = 20

type Props = { days: DayLayout[]; now: WallClock; onRefresh: () => unknown }

/** One date in detail, or a week side by side. */
export function TimeGrid({ days, now, onRefresh }: Props) {
  const format = useFormatters()
  const scrollViewRef = useRef<ScrollView>(null)
  const refreshControl = useRefreshControl(onRefresh)
  const showsToday = days.some((day) => day.date === now.date)
  const isEmpty = days.every((day) => day.entries.length + day.timeOff.length === 0)

  function formatHour(hour: number): string {
    const text = format.formatMinuteOfDay(hour * 60)
    return format.timeFormat.uses24HourClock ? text : text.replace(/[:.]00/, '')
  }

  function isCoveredByNow(hour: number): boolean {
    return showsToday && Math.abs(hour * 60 - now.minuteOfDay) < LABEL_CLEARANCE_MIN
  }

  return (
    <View className="-mx-5 flex-1">
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        contentContainerClassName="px-5 py-3"
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({
            y: getOffset(Math.floor((getFirstMinute(days, now) - LEAD_IN_MIN) / 60) * 60),
            animated: false,
          })
        }
      >
        <View
          className="flex-row"
          style={{ height: getOffset(MINUTES_PER_DAY), paddingLeft: AXIS_WIDTH }}
        >
          {HOURS.filter((hour) => !isCoveredByNow(hour)).map((hour) => (
            <Text
              key={hour}
              aria-hidden
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.1}
              className="absolute left-0 -mt-2"
              style={{ top: getOffset(hour * 60) }}
            >
              {formatHour(hour)}
            </Text>
          ))}
          {days.map((day) => (
            <DayColumn
              key={day.date}
              day={day}
              isNarrow={days.length > 1}
              nowMin={day.date === now.date ? now.minuteOfDay : null}
            />
          ))}
          {showsToday && (
            <View
              className="absolute -left-1 -mt-2.5 h-5 justify-center rounded-full bg-text px-2"
              style={{ top: getOffset(now.minuteOfDay) }}
            >
              <Text
                variant="caption"
                weight="semibold"
                color="onPrimary"
                maxFontSizeMultiplier={1.1}
                aria-label={`Now, ${format.formatMinuteOfDay(now.minuteOfDay)}`}
              >
                {removeDayPeriod(format.formatMinuteOfDay(now.minuteOfDay))}
              </Text>
            </View>
          )}
        </View>
      </ScrollView>
      {isEmpty && (
        <View
          className="absolute inset-x-5 bottom-4 items-center"
          style={{ pointerEvents: 'none' }}
        >
          <Badge tone="brand" icon="add" label="Tap a time to book it" className="py-1.5" />
        </View>
      )}
    </View>
  )
}

/** The minute to open on: today's current work, or else the earliest booking. */
function getFirstMinute(days: DayLayout[], now: WallClock): number {
  const entries = days.flatMap(listAppointments)
  const isToday = days.every((day) => day.date === now.date)
  const remainingEntries = entries.filter((entry) => !isToday || entry.endMin > now.minuteOfDay)
  const startMins = (remainingEntries.length > 0 ? remainingEntries : entries).map(
    (entry) => entry.busyStartMin,
  )
  if (startMins.length === 0) return isToday ? now.minuteOfDay : DEFAULT_FIRST_MIN
  const firstMin = Math.min(...startMins)
  const showsToday = days.some((day) => day.date === now.date)
  const isNowNear = showsToday && firstMin - now.minuteOfDay <= MAX_NOW_LEAD_MIN
  return isNowNear ? Math.min(firstMin, now.minuteOfDay) : firstMin
}
