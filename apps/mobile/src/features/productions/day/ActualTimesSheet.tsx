import { useFormik } from 'formik'
import { View } from 'react-native'

import { useBookingEdits } from '@/api/bookings'
import type { Booking, Rates } from '@/api/generated'
import { FormSheet, FormTimeField, ListCard, Text } from '@/components'
import { MealBreakStepper } from '@/features/rateCards/MealBreakStepper'
import { formatDuration, getMinutesBetween } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { getMealBreakMin } from '../dayPrice'
import { getActualTimes, getDayTimes, resolveCall, resolveWrap } from '../dayTimes'

type Props = { booking: Booking; rates: Rates | null; visible: boolean; onClose: () => void }

/** Corrects the call and wrap. Entering them also checks the day in and out. */
export function ActualTimesSheet({ booking, rates, visible, onClose }: Props) {
  const format = useFormatters()
  const { updateBooking, transitionBooking } = useBookingEdits()
  const actual = getActualTimes(booking)
  const formik = useFormik({
    initialValues: {
      call_min: format.toWallClock(getDayTimes(booking).callAt).minuteOfDay,
      wrap_min: actual.wrapAt === null ? null : format.toWallClock(actual.wrapAt).minuteOfDay,
      meal_break_min: rates ? getMealBreakMin(booking, rates) : 0,
    },
    onSubmit: saveTimes,
  })
  const { call_min, wrap_min, meal_break_min } = formik.values

  // Keeps a recorded instant that reads the same, because a DST change repeats an hour.
  function preferRecorded(recordedAt: string | null, enteredAt: string): string {
    const isSame =
      recordedAt && format.formatDateTime(recordedAt) === format.formatDateTime(enteredAt)
    return isSame ? recordedAt : enteredAt
  }

  const callAt = preferRecorded(
    actual.callAt,
    resolveCall(booking.start_at, call_min, format.timeZone),
  )
  const wrapAt =
    wrap_min === null
      ? null
      : preferRecorded(actual.wrapAt, resolveWrap(callAt, wrap_min, format.timeZone))

  function saveTimes() {
    if (booking.status === 'confirmed') transitionBooking(booking, 'check-in')
    if (booking.status !== 'completed' && wrapAt) transitionBooking(booking, 'check-out')
    updateBooking(booking, {
      ...(callAt !== actual.callAt && { actual_call_at: callAt }),
      ...(wrapAt !== actual.wrapAt && { actual_wrap_at: wrapAt }),
      ...(meal_break_min !== formik.initialValues.meal_break_min && { meal_break_min }),
    })
    onClose()
  }

  return (
    <FormSheet title="Actual times" formik={formik} visible={visible} onClose={onClose}>
      <View className="flex-row gap-3">
        <FormTimeField name="call_min" label="Call" className="flex-1" />
        <FormTimeField name="wrap_min" label="Wrap" placeholder="Not yet" className="flex-1" />
      </View>
      {wrapAt && (
        <Text variant="small" color="textSecondary">
          {formatDuration(getMinutesBetween(callAt, wrapAt))}, ending{' '}
          {format.formatDate(wrapAt, 'long')}
        </Text>
      )}
      {rates && (
        <ListCard>
          <MealBreakStepper />
        </ListCard>
      )}
    </FormSheet>
  )
}
