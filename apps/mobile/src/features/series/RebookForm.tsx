import { router, type Href } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'

import { buildBooking } from '@/api/bookingChanges'
import { useBookingEdits, useRelatedRecords } from '@/api/bookings'
import { useBusiness } from '@/api/business'
import type { Booking } from '@/api/generated'
import { Alert, Button, ListCard, ListItem, Stepper, useToast } from '@/components'
import { describeDate, describeLocation, describeWork } from '@/features/bookings/bookingText'
import { useConflictCheck } from '@/features/bookings/conflicts/ConflictProvider'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { getRebookDate } from './recurrence'
import { useConflictFinder } from './useConflictFinder'
import { useRepeatBody } from './useRepeatBody'

const MAX_WEEK_COUNT = 52

type Props = {
  booking: Booking
  onBooked: (bookingId: string) => void
  /** Called before another screen opens. */
  onLeave?: () => void
}

/** The same services, place and time, some weeks on. A party or production goes to the editor. */
export function RebookForm({ booking, onBooked, onLeave }: Props) {
  const format = useFormatters()
  const related = useRelatedRecords()
  const { createBooking } = useBookingEdits()
  const checkConflicts = useConflictCheck()
  const { describeConflict } = useConflictFinder()
  const buildBody = useRepeatBody(booking)
  const showToast = useToast()
  const [weekCount, setWeekCount] = useState(useBusiness().rebook_interval_weeks)
  const [isSaving, setIsSaving] = useState(false)

  const date = getRebookDate(
    format.toWallClock(booking.start_at).date,
    weekCount,
    format.getToday(),
  )
  const body = buildBody(date)
  const draft = buildBooking(body, related)
  const conflictText = describeConflict(draft)

  async function saveBooking() {
    setIsSaving(true)
    const resolution = await checkConflicts(draft)
    if (!resolution) return setIsSaving(false)
    const savedBody = { ...body, ...resolution }
    const id = createBooking(savedBody)
    showToast({
      message: `Booked for ${format.formatDateTime(savedBody.start_at)}`,
      action: { label: 'View', onPress: () => router.push(`/bookings/${id}`) },
    })
    onBooked(id)
  }

  function openScreen(href: Href) {
    onLeave?.()
    router.push(href)
  }

  const openEditor = () => openScreen(`/bookings/new?client_id=${booking.client_id}&date=${date}`)
  if (booking.kind !== 'single' || body.items.length === 0) {
    return (
      <Button icon="calendar-outline" label="Choose services and a time" onPress={openEditor} />
    )
  }
  return (
    <>
      <ListCard>
        <ListItem
          icon="brush-outline"
          title={describeWork(draft)}
          subtitle={describeLocation(draft)}
        />
        <ListItem
          icon="calendar-outline"
          title={describeDate(draft, format)}
          subtitle={format.formatTimeRange(draft.start_at, draft.end_at)}
        />
        <Stepper
          label="Come back in"
          value={weekCount}
          min={1}
          max={MAX_WEEK_COUNT}
          formatValue={(count) => formatCount(count, 'week')}
          onChange={setWeekCount}
        />
      </ListCard>
      {conflictText !== null && !isSaving && <Alert icon="alert-circle" message={conflictText} />}
      <Button
        label={`Book ${format.formatDateTime(draft.start_at)}`}
        disabled={isSaving}
        onPress={() => void saveBooking()}
      />
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          size="small"
          label="Other time"
          className="flex-1"
          onPress={openEditor}
        />
        <Button
          variant="outline"
          size="small"
          icon="repeat-outline"
          label={booking.series_id ? 'See series' : 'Repeat'}
          className="flex-1"
          onPress={() =>
            openScreen(`/bookings/${booking.id}/${booking.series_id ? 'series' : 'repeat'}`)
          }
        />
      </View>
    </>
  )
}
