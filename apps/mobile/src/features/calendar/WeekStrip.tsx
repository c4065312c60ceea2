import { Pressable, View } from 'react-native'

import { playSelectionHaptic, Text } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { listAppointments, type DayLayout } from './dayLayout'
import { AXIS_WIDTH } from './gridMetrics'
import { listDates } from './useCalendarDays'

const MAX_DOT_COUNT = 3

type Props = {
  weekStart: string
  days: DayLayout[] | undefined
  today: string
  /** Null when the strip heads the columns of the week grid. */
  selectedDate: string | null
  onSelect: (date: string) => void
}

export function WeekStrip({ weekStart, days, today, selectedDate, onSelect }: Props) {
  const format = useFormatters()

  function renderDate(date: string, index: number) {
    const day = days?.[index]
    const bookingCount = day ? listAppointments(day).length : 0
    const isSelected = date === selectedDate
    const outline = date === today ? 'border-accent' : 'border-transparent'
    return (
      <Pressable
        key={date}
        role="tab"
        aria-selected={isSelected}
        aria-label={`${format.formatDate(date, 'long')}, ${formatCount(bookingCount, 'booking')}`}
        onPress={() => {
          playSelectionHaptic()
          onSelect(date)
        }}
        className={`flex-1 items-center rounded-full border pb-2 pt-2 active:opacity-70 ${isSelected ? 'border-background bg-background' : outline}`}
      >
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'primary' : 'onPrimaryMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {format.formatDate(date, 'weekdayShort')}
        </Text>
        <Text
          variant="title3"
          color={isSelected ? 'primary' : 'onPrimary'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
        <View className="mt-0.5 h-1 flex-row gap-0.5">
          {Array.from({ length: Math.min(bookingCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
            <View
              key={dotIndex}
              className={`h-1 w-1 rounded-full ${isSelected ? 'bg-primary' : 'bg-accent'}`}
            />
          ))}
        </View>
      </Pressable>
    )
  }

  return (
    <View
      role="tablist"
      aria-label="Dates of the week"
      className={`-mb-1 flex-row ${selectedDate === null ? '' : 'gap-1'}`}
      style={{ paddingLeft: selectedDate === null ? AXIS_WIDTH : 0 }}
    >
      {listDates(weekStart, 7).map(renderDate)}
    </View>
  )
}
