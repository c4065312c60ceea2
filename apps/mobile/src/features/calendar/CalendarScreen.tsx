import { router } from 'expo-router'
import { useState } from 'react'

import {
  BottomSheet,
  Button,
  DatePicker,
  IconButton,
  QueryBoundary,
  ScreenLayout,
  SelectSheet,
} from '@/components'
import { getFirstWeekday } from '@/components/deviceLocale'
import { addDaysToDate, getWeekday } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'

import { AgendaList } from './AgendaList'
import { CalendarSummary } from './CalendarSummary'
import { SwipeArea } from './SwipeArea'
import { TimeGrid } from './TimeGrid'
import { useCalendarDays } from './useCalendarDays'
import { WeekStrip } from './WeekStrip'

type CalendarView = 'day' | 'week' | 'list'

const DAYS_PER_WEEK = 7
const LIST_DAY_COUNT = 30
const MAX_MONTH_NAME_LENGTH = 5
const VIEW_LABELS: Record<CalendarView, string> = { day: 'Day', week: 'Week', list: 'List' }
const VIEW_OPTIONS = (['day', 'week', 'list'] as const).map((value) => ({
  value,
  label: VIEW_LABELS[value],
}))

export function CalendarScreen() {
  const format = useFormatters()
  const now = format.toWallClock(useNow())
  const [chosenDate, setChosenDate] = useState<string | null>(null)
  const [view, setView] = useState<CalendarView>('day')
  const [openSheet, setOpenSheet] = useState<'view' | 'date' | null>(null)

  const date = chosenDate ?? now.date
  const weekStart = addDaysToDate(date, -((getWeekday(date) - getFirstWeekday() + 7) % 7))
  const query = useCalendarDays(weekStart, DAYS_PER_WEEK + (view === 'list' ? LIST_DAY_COUNT : 0))
  const visibleDays = query.data?.filter((day) => {
    if (view === 'week') return true
    const endDate = addDaysToDate(date, view === 'day' ? 1 : LIST_DAY_COUNT)
    return date <= day.date && day.date < endDate
  })
  const monthName = format.formatDate(date, 'month')

  // Without a chosen date the calendar follows the clock past midnight.
  function selectDate(nextDate: string) {
    setChosenDate(nextDate === now.date ? null : nextDate)
    setOpenSheet(null)
  }

  function openEditor() {
    router.push({ pathname: '/bookings/new', params: { date } })
  }

  function formatPeriod(): string {
    if (view === 'list') return `From ${format.formatDate(date, 'short')}`
    if (view === 'week') return `Week of ${format.formatDate(weekStart, 'short')}`
    return date === now.date ? 'Today' : format.formatDate(date, 'weekday')
  }

  return (
    <ScreenLayout
      body="fixed"
      title={
        monthName.length > MAX_MONTH_NAME_LENGTH ? format.formatDate(date, 'monthShort') : monthName
      }
      titleItalic={date.slice(0, 4)}
      actions={
        <>
          <Button
            variant="inverse"
            size="small"
            label={VIEW_LABELS[view]}
            accessibilityLabel={`Calendar view, ${VIEW_LABELS[view]}`}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('view')}
          />
          <IconButton variant="accent" icon="add" label="New booking" onPress={openEditor} />
        </>
      }
      headerContent={
        <SwipeArea onSwipe={(step) => selectDate(addDaysToDate(date, step * DAYS_PER_WEEK))}>
          <WeekStrip
            weekStart={weekStart}
            days={query.data}
            today={now.date}
            selectedDate={view === 'week' ? null : date}
            onSelect={(nextDate) => {
              selectDate(nextDate)
              if (view === 'week') setView('day')
            }}
          />
        </SwipeArea>
      }
    >
      <CalendarSummary
        period={formatPeriod()}
        days={visibleDays}
        onChooseDate={() => setOpenSheet('date')}
        onReturnToToday={chosenDate === null ? undefined : () => selectDate(now.date)}
      />
      <SwipeArea
        fill
        onSwipe={(step) =>
          selectDate(addDaysToDate(date, step * (view === 'day' ? 1 : DAYS_PER_WEEK)))
        }
      >
        <QueryBoundary query={{ ...query, data: visibleDays }}>
          {(days) =>
            view === 'list' ? (
              <AgendaList
                days={days}
                today={now.date}
                onRefresh={query.refetch}
                onBook={openEditor}
              />
            ) : (
              <TimeGrid
                key={`${view} ${days[0]?.date ?? ''}`}
                days={days}
                now={now}
                onRefresh={query.refetch}
              />
            )
          }
        </QueryBoundary>
      </SwipeArea>
      <SelectSheet
        visible={openSheet === 'view'}
        onClose={() => setOpenSheet(null)}
        title="Calendar view"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <BottomSheet
        visible={openSheet === 'date'}
        onClose={() => setOpenSheet(null)}
        title="Go to date"
      >
        <DatePicker value={date} today={now.date} onChange={selectDate} />
      </BottomSheet>
    </ScreenLayout>
  )
}
