import { splitDayPeriod } from '@/formatting/dayPeriod'
import { Pressable, View } from 'react-native'

import type { Booking, Rates } from '@/api/generated'
import { Card, Divider, Icon, Text, useSheetState, type IconName } from '@/components'
import { describeLocation } from '@/features/bookings/bookingText'
import { getDepartureTime } from '@/features/travel/departure'
import { useOpenMaps } from '@/features/travel/useOpenMaps'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'

import { getActualTimes, getDayTimes } from '../dayTimes'
import { ActualTimesSheet } from './ActualTimesSheet'
import { HoursBar } from './HoursBar'

function canEnterTimes({ status, start_at }: Booking, now: Date): boolean {
  if (status === 'confirmed') return toEpochMs(start_at) <= now.getTime()
  return status === 'checked_in' || status === 'completed'
}

type Props = { booking: Booking; rates: Rates | null }

export function DayTimesCard({ booking, rates }: Props) {
  const format = useFormatters()
  const now = useNow()
  const sheet = useSheetState<null>()
  const openMaps = useOpenMaps(booking.address)
  const actual = getActualTimes(booking)
  const { callAt, wrapAt } = getDayTimes(booking)
  const isOvernight = format.toWallClock(wrapAt).date !== format.toWallClock(callAt).date
  const wrapLabel = actual.wrapAt ? 'Wrap' : 'Planned wrap'
  const departureTime = getDepartureTime(booking)

  return (
    <Card className="pb-1">
      <View className="flex-row flex-wrap justify-between gap-x-3 pb-2">
        <TimeFigure label={actual.callAt ? 'Actual call' : 'Call'} instant={callAt} />
        <TimeFigure
          isTrailing
          label={
            isOvernight ? `${wrapLabel} · ${format.formatDate(wrapAt, 'weekdayShort')}` : wrapLabel
          }
          instant={wrapAt}
        />
      </View>
      <HoursBar booking={booking} rates={rates} now={now} />
      <Divider className="mt-3" />
      <FactRow
        icon="location-outline"
        text={booking.address.trim().replace(/\s*\n\s*/g, ', ') || describeLocation(booking)}
        actionLabel="Map"
        onPress={openMaps}
      />
      {departureTime && (
        <FactRow icon="car-outline" text={`Leave by ${format.formatTime(departureTime)}`} />
      )}
      {format.zoneNote && <FactRow icon="globe-outline" text={format.zoneNote} />}
      {canEnterTimes(booking, now) && (
        <FactRow
          icon="time-outline"
          text={`Planned ${format.formatTimeRange(booking.start_at, booking.end_at)}`}
          actionLabel={actual.callAt ? 'Correct times' : 'Enter times'}
          onPress={() => sheet.open(null)}
        />
      )}
      <ActualTimesSheet
        key={sheet.key}
        booking={booking}
        rates={rates}
        visible={sheet.visible}
        onClose={sheet.close}
      />
    </Card>
  )
}

type TimeFigureProps = { label: string; instant: string; isTrailing?: boolean }

function TimeFigure({ label, instant, isTrailing = false }: TimeFigureProps) {
  const { clockText, dayPeriod } = splitDayPeriod(useFormatters().formatTime(instant))

  return (
    <View accessible className={isTrailing ? 'grow items-end' : ''}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="title1" maxFontSizeMultiplier={1.3}>
        {clockText}
        <Text variant="title3" maxFontSizeMultiplier={1.3}>
          {dayPeriod}
        </Text>
      </Text>
    </View>
  )
}

type FactRowProps = { icon: IconName; text: string; actionLabel?: string; onPress?: () => void }

function FactRow({ icon, text, actionLabel, onPress }: FactRowProps) {
  const content = (
    <View className="min-h-11 flex-row items-center gap-2 py-1">
      <Icon name={icon} size={18} color="primary" />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
      {onPress && (
        <Text variant="small" weight="semibold" color="primary">
          {actionLabel}
        </Text>
      )}
    </View>
  )
  if (!onPress) return content
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      {content}
    </Pressable>
  )
}
