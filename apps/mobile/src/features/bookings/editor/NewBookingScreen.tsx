import { router } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { z } from 'zod'

import { buildBooking } from '@/api/bookingChanges'
import { useBookingEdits, useRelatedRecords } from '@/api/bookings'
import { createValidator, useToast, useUnsavedChangesGuard } from '@/components'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

import { useConflictCheck } from '../conflicts/ConflictProvider'
import { BookingForm } from './BookingForm'
import {
  bookingFormSchema,
  EMPTY_FORM_VALUES,
  toBookingBody,
  type BookingFormValues,
} from './bookingFormValues'
import { useRepeatBookingPrefill } from './useRepeatBookingPrefill'
import { useStartResolver } from './useStartResolver'

// The parameters come from a URL, so an invalid one is ignored.
const paramsSchema = z.object({
  client_id: z.guid().catch(''),
  project_id: z.guid().nullable().catch(null),
  title: z.string().max(200).catch(''),
  start_at: z.iso.datetime({ offset: true }).nullable().catch(null),
  date: z.iso.date().nullable().catch(null),
  kind: z.enum(['single', 'party', 'production']).catch('single'),
})

function getInitialValues(params: object, format: Formatters): BookingFormValues {
  const { start_at, date, ...fields } = paramsSchema.parse(params)
  const start = start_at ? format.toWallClock(start_at) : { date, minuteOfDay: null }
  return { ...EMPTY_FORM_VALUES, ...fields, date: start.date, start_min: start.minuteOfDay }
}

type Props = { params: object }

export function NewBookingScreen({ params }: Props) {
  const format = useFormatters()
  const related = useRelatedRecords()
  const { createBooking } = useBookingEdits()
  const resolveStart = useStartResolver()
  const checkConflicts = useConflictCheck()
  const showToast = useToast()
  const [id] = useState(createId)

  const formik = useFormik({
    initialValues: getInitialValues(params, format),
    validate: createValidator(bookingFormSchema),
    onSubmit: saveBooking,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  useRepeatBookingPrefill(formik)

  const body = { ...toBookingBody(formik.values, resolveStart(formik.values)), id }
  const draft = buildBooking(body, related)

  async function saveBooking() {
    const resolution = await checkConflicts(draft)
    if (!resolution) return
    createBooking({ ...body, ...resolution })
    showToast({ message: 'Booking saved' })
    leaveScreen(() => router.replace(`/bookings/${id}`))
  }

  function planProduction() {
    const { client_id, project_id, date, notes } = formik.values
    const params = { client_id, project_id: project_id ?? '', date: date ?? '' }
    const openPlanner = () => router.replace({ pathname: '/productions/new', params })
    // The planner has no notes, so the unsaved-changes guard asks before they are dropped.
    if (notes.trim()) openPlanner()
    else leaveScreen(openPlanner)
  }

  return (
    <FormikProvider value={formik}>
      <BookingForm isNew draft={draft} onPlanProduction={planProduction} />
    </FormikProvider>
  )
}
