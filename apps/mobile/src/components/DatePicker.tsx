import { useState } from 'react'
import { Pressable, View } from 'react-native'

import { formatDate } from '@/formatting/time'

import { getFirstWeekday, getWallClockFormat } from './deviceLocale'
import { playSelectionHaptic } from './haptics'
import { IconButton } from './IconButton'
import { addMonths, listMonthWeeks } from './monthGrid'
import { Text } from './Text'

/** Dates are wall-clock 'yyyy-MM-dd' strings, and months 'yyyy-MM'. */
type MonthGridProps = {
  today: string
  minDate?: string
  maxDate?: string
  highlightedDates?: readonly string[]
  onMonthChange?: (month: string) => void
}

type Props = MonthGridProps & { value: string | null; onChange: (date: string) => void }

export function DatePicker({ value, onChange, ...props }: Props) {
  return (
    <MonthGrid
      {...props}
      dateRole="radio"
      selectedDates={value ? [value] : []}
      onPressDate={onChange}
    />
  )
}

type MultipleProps = MonthGridProps & {
  value: readonly string[]
  onChange: (dates: string[]) => void
}

export function MultipleDatePicker({ value, onChange, ...props }: MultipleProps) {
  function toggleDate(date: string) {
    onChange(
      value.includes(date) ? value.filter((other) => other !== date) : [...value, date].sort(),
    )
  }

  return <MonthGrid {...props} dateRole="checkbox" selectedDates={value} onPressDate={toggleDate} />
}

type SelectionProps = {
  dateRole: 'radio' | 'checkbox'
  selectedDates: readonly string[]
  onPressDate: (date: string) => void
}

function MonthGrid({
  today,
  minDate = '0000-01-01',
  maxDate = '9999-12-31',
  highlightedDates = [],
  onMonthChange,
  dateRole,
  selectedDates,
  onPressDate,
}: MonthGridProps & SelectionProps) {
  const [month, setMonth] = useState((selectedDates[0] ?? today).slice(0, 7))
  const format = getWallClockFormat()
  const weeks = listMonthWeeks(month, getFirstWeekday())

  function stepMonth(monthCount: number) {
    const nextMonth = addMonths(month, monthCount)
    setMonth(nextMonth)
    onMonthChange?.(nextMonth)
  }

  function renderDate(date: string) {
    if (!date.startsWith(month)) return <View key={date} className="flex-1" />
    const isSelected = selectedDates.includes(date)
    const isHighlighted = highlightedDates.includes(date)
    const isDisabled = date < minDate || date > maxDate
    const { className, color } = getCellStyle(isSelected, isHighlighted, isDisabled)
    return (
      <Pressable
        key={date}
        role={dateRole}
        aria-label={formatDate(date, 'long', format)}
        aria-checked={isSelected}
        disabled={isDisabled}
        testID={`date-${date}`}
        onPress={() => {
          playSelectionHaptic()
          onPressDate(date)
        }}
        className="h-11 flex-1 items-center justify-center active:opacity-60"
      >
        <View
          className={`aspect-square w-10 max-w-full items-center justify-center rounded-full border ${className} ${date === today && !isSelected ? 'border-borderStrong' : 'border-transparent'}`}
        >
          <Text
            color={color}
            weight={isDisabled ? 'regular' : 'semibold'}
            maxFontSizeMultiplier={1.3}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
      </Pressable>
    )
  }

  return (
    <View>
      <View className="flex-row items-center pl-2">
        <Text variant="title3" aria-live="polite" className="flex-1">
          {formatDate(`${month}-01`, 'monthYear', format)}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= minDate.slice(0, 7)}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= maxDate.slice(0, 7)}
          onPress={() => stepMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-1.5">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatDate(date, 'weekdayShort', format)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDate)}
        </View>
      ))}
    </View>
  )
}

function getCellStyle(isSelected: boolean, isHighlighted: boolean, isDisabled: boolean) {
  if (isSelected) return { className: 'bg-primary', color: 'onPrimary' } as const
  if (isDisabled) return { className: 'bg-transparent', color: 'textDisabled' } as const
  if (isHighlighted) return { className: 'bg-primarySoft', color: 'primary' } as const
  return { className: 'bg-transparent', color: 'text' } as const
}
