import { View } from 'react-native'

import type { Booking, Rates } from '@/api/generated'
import { Text } from '@/components'
import { addMinutesToInstant, formatDuration, getMinutesBetween } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { calculateDayPrice, sumOvertimeMin } from '../dayPrice'
import { getDayTimes, getTimesSoFar, isUnderWay } from '../dayTimes'

type Props = { booking: Booking; rates: Rates | null; now: Date }

/** Regular hours, overtime and, while the day is under way, the time left until its wrap. */
export function HoursBar({ booking, rates, now }: Props) {
  const format = useFormatters()
  const times = getTimesSoFar(booking, now)
  const elapsedMin = Math.max(0, getMinutesBetween(times.callAt, times.wrapAt))
  const remainingMin = Math.max(0, getMinutesBetween(times.wrapAt, getDayTimes(booking).wrapAt))
  const price = rates && calculateDayPrice(booking, rates, times)
  const overtimeMin = price ? sumOvertimeMin(price) : 0
  const regularLimitMin =
    price?.includedMin && rates?.overtime_tiers.length
      ? price.includedMin + price.mealBreakMin
      : null

  function describeHours(): string {
    if (isUnderWay(booking)) return `${formatDuration(elapsedMin)} so far`
    if (!price?.includedMin || overtimeMin === 0) return formatDuration(elapsedMin)
    const breakText = price.mealBreakMin > 0 ? ` + ${formatDuration(price.mealBreakMin)} break` : ''
    return `${formatDuration(price.includedMin)} day${breakText}`
  }

  function describeOvertime(): string | null {
    if (overtimeMin > 0) return `${formatDuration(overtimeMin)} overtime`
    if (regularLimitMin === null) return null
    if (booking.status === 'completed') return 'No overtime'
    return `Overtime from ${format.formatTime(addMinutesToInstant(times.callAt, regularLimitMin))}`
  }

  const segments = [
    { className: 'bg-primary', minuteCount: Math.min(elapsedMin, regularLimitMin ?? elapsedMin) },
    { className: 'bg-accent', minuteCount: overtimeMin },
    { className: 'bg-surfaceMuted', minuteCount: remainingMin },
  ]

  return (
    <View accessible className="gap-2">
      <View className="h-2 flex-row gap-1">
        {segments
          .filter(({ minuteCount }) => minuteCount > 0)
          .map(({ className, minuteCount }) => (
            <View
              key={className}
              className={`min-w-2 rounded-full ${className}`}
              style={{ flex: minuteCount }}
            />
          ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="textSecondary">
          {describeHours()}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeOvertime()}
        </Text>
      </View>
    </View>
  )
}
