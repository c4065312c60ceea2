import { useState } from 'react'

import { buildBooking } from '@/api/bookingChanges'
import { useBookingEdits, useBookingQuery, useRelatedRecords } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { useSeriesEdits } from '@/api/series'
import {
  Badge,
  Button,
  Checkbox,
  ListCard,
  navigateBack,
  ScreenLayout,
  SectionHeader,
  Stepper,
  Text,
  useToast,
} from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { describeDate, describeWork } from '@/features/bookings/bookingText'
import { formatCount } from '@/formatting/text'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { listRepeatDates, type Rule } from './recurrence'
import { RuleFields } from './RuleFields'
import { HORIZON_DAY_COUNT, useConflictFinder } from './useConflictFinder'
import { useRepeatBody } from './useRepeatBody'
import { useSeries } from './useSeries'

const DEFAULT_VISIT_COUNT = 6
const MAX_VISIT_COUNT = 52

type Props = { bookingId: string }

/** Starts a series from a booking, or extends the series that it ends. */
export function RepeatScreen({ bookingId }: Props) {
  return (
    <BookingBoundary query={useBookingQuery(bookingId)} navigationTitle="Repeat booking">
      {(booking) => <RepeatForm booking={booking} />}
    </BookingBoundary>
  )
}

function RepeatForm({ booking }: { booking: Booking }) {
  const format = useFormatters()
  const related = useRelatedRecords()
  const { createBooking, updateBooking } = useBookingEdits()
  const { createSeries, notifyClient } = useSeriesEdits()
  const { series } = useSeries(booking)
  const { describeConflict, hasOverlap } = useConflictFinder()
  const buildBody = useRepeatBody(booking)
  const showToast = useToast()
  const [chosenRule, setChosenRule] = useState<Rule>({ frequency: 'weekly', interval: 1 })
  const [visitCount, setVisitCount] = useState(DEFAULT_VISIT_COUNT)
  // A date without an entry is booked if it is free.
  const [choiceByDate, setChoiceByDate] = useState<Record<string, boolean>>({})
  const [isSaved, setIsSaved] = useState(false)

  const today = format.getToday()
  const anchorDate = format.toWallClock(booking.start_at).date
  const lastDate = addDaysToDate(today, HORIZON_DAY_COUNT)
  const dates = listRepeatDates(anchorDate, series ?? chosenRule, addDaysToDate(today, 1), lastDate)
  const visits = dates.slice(0, visitCount).map((date) => {
    const body = buildBody(date)
    const draft = buildBooking(body, related)
    const conflictText = describeConflict(draft)
    return { date, body, draft, conflictText, isChosen: choiceByDate[date] ?? !conflictText }
  })
  const chosenVisits = visits.filter(({ isChosen }) => isChosen)
  const conflictCount = visits.filter(({ conflictText }) => conflictText !== null).length

  function saveSeries() {
    const [firstVisit] = chosenVisits
    if (!firstVisit) return
    setIsSaved(true)
    const series_id = series?.id ?? createSeries({ ...chosenRule, client_id: booking.client_id })
    if (!series) updateBooking(booking, { series_id })
    for (const { body, draft } of chosenVisits) {
      createBooking({ ...body, series_id, allow_conflict: hasOverlap(draft), notify_client: false })
    }
    notifyClient(series_id, { event: 'booked', start_at: firstVisit.body.start_at })
    showToast({ message: `${formatCount(chosenVisits.length, 'visit')} booked` })
    navigateBack()
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Repeat booking"
      overline={`${describeWork(booking)} · ${format.formatTime(booking.start_at)}`}
      title={booking.client.name}
      footer={
        <Button
          label={`Book ${formatCount(chosenVisits.length, 'visit')}`}
          disabled={chosenVisits.length === 0 || isSaved}
          onPress={saveSeries}
        />
      }
    >
      {!series && <RuleFields anchorDate={anchorDate} rule={chosenRule} onChange={setChosenRule} />}
      <ListCard>
        <Stepper
          label="More visits"
          value={visits.length}
          min={1}
          max={Math.min(MAX_VISIT_COUNT, dates.length)}
          onChange={setVisitCount}
        />
      </ListCard>
      {!isSaved && (
        <>
          <SectionHeader
            title="Dates"
            detail={conflictCount === 0 ? 'All free' : formatCount(conflictCount, 'conflict')}
          />
          <ListCard>
            {visits.map(({ date, draft, conflictText, isChosen }) => (
              <Checkbox
                key={date}
                label={describeDate(draft, format)}
                subtitle={conflictText ?? format.formatTimeRange(draft.start_at, draft.end_at)}
                checked={isChosen}
                trailing={
                  conflictText && <Badge tone="danger" icon="alert-circle" label="Conflict" />
                }
                onChange={(isChecked) => setChoiceByDate({ ...choiceByDate, [date]: isChecked })}
              />
            ))}
          </ListCard>
        </>
      )}
      <Text variant="small" color="textSecondary" className="text-center">
        {conflictCount > 0 && 'A conflict is skipped unless you tick it. '}
        {booking.client.email && `${booking.client.name} gets one email with all the dates.`}
      </Text>
    </ScreenLayout>
  )
}
