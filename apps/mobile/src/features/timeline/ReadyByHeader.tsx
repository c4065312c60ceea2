import { splitDayPeriod } from '@/formatting/dayPeriod'
import { Pressable, View } from 'react-native'

import type { Booking } from '@/api/generated'
import { Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

const MAX_FONT_SCALE = 1.15

type Props = {
  label: string
  time: string
  booking: Booking
  ceremonyMin: number | null
  onPress?: () => void
}

export function ReadyByHeader({ label, time, booking, ceremonyMin, onPress }: Props) {
  const format = useFormatters()
  const { clockText, dayPeriod } = splitDayPeriod(format.formatTime(time))
  const detailProps = {
    variant: 'small',
    numberOfLines: 2,
    className: 'max-w-full text-right',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const

  return (
    <View className="flex-row items-end gap-3">
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        onPress={onPress}
        className="active:opacity-70"
      >
        <Text variant="overline" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.1}>
          {clockText}
          <Text variant="title2" maxFontSizeMultiplier={1.1}>
            {dayPeriod}
          </Text>
        </Text>
      </Pressable>
      <View className="flex-1 items-end pb-1">
        <Text {...detailProps} color="onPrimary" weight="semibold">
          {booking.client.name}
        </Text>
        <Text {...detailProps} color="onPrimaryMuted">
          {[format.formatDate(time, 'short'), format.zoneNote].filter(Boolean).join(' · ')}
        </Text>
        {ceremonyMin !== null && (
          <Text {...detailProps} color="onPrimaryMuted">
            Ceremony {format.formatMinuteOfDay(ceremonyMin)}
          </Text>
        )}
      </View>
    </View>
  )
}
