import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import { applyBookingPatch, BOOKING_CHILD_KEYS } from '@/api/bookingChanges'
import { useBookingQuery, useRelatedRecords } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { createValidator, useUnsavedChangesGuard } from '@/components'
import { useSaveSeriesPatch } from '@/features/series/useSaveSeriesPatch'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'

import { BookingBoundary } from '../BookingBoundary'
import { BookingForm } from './BookingForm'
import { bookingFormSchema, toBookingBody, toFormValues } from './bookingFormValues'
import { useStartResolver } from './useStartResolver'

type Props = { bookingId: string }

export function EditBookingScreen({ bookingId }: Props) {
  const bookingQuery = useBookingQuery(bookingId)

  return (
    <BookingBoundary query={bookingQuery} navigationTitle="Edit booking">
      {(booking) => <EditBookingForm booking={booking} />}
    </BookingBoundary>
  )
}

function EditBookingForm({ booking }: { booking: Booking }) {
  const format = useFormatters()
  const related = useRelatedRecords()
  const resolveStart = useStartResolver()
  const savePatch = useSaveSeriesPatch(booking)
  // Fixed, so that the patch holds this form's edits and does not revert another device's.
  const [initialValues] = useState(() => toFormValues(booking, format))

  const formik = useFormik({
    initialValues,
    validate: createValidator(bookingFormSchema),
    onSubmit: saveBooking,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  const patch = diffValues(
    toBookingBody(initialValues, resolveStart(initialValues)),
    toBookingBody(formik.values, resolveStart(formik.values)),
    BOOKING_CHILD_KEYS,
  )

  async function saveBooking() {
    if (await savePatch(patch)) leaveScreen()
  }

  return (
    <FormikProvider value={formik}>
      <BookingForm draft={applyBookingPatch(booking, patch, related)} />
    </FormikProvider>
  )
}
