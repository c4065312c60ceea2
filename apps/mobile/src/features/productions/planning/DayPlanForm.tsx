import { router } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'

import { useBookingEdits, useBookingsInRangeQuery, useRelatedRecords } from '@/api/bookings'
import type { Booking, Project } from '@/api/generated'
import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import { useProjectEdits } from '@/api/projects'
import { useRateCardsQuery } from '@/api/rateCards'
import {
  Button,
  createValidator,
  FormTextField,
  ScreenLayout,
  useConfirm,
  useToast,
  useUnsavedChangesGuard,
} from '@/components'
import { formatCount } from '@/formatting/text'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { dayPlanSchema, planDays, type DayPlanValues } from './dayPlan'
import { DatesField, HoursFields, JobFields, StatusFields } from './dayPlanFields'
import { PlannedDayList } from './PlannedDayList'

type Props = {
  initialValues: DayPlanValues
  /** Without it, saving creates the project too. */
  project?: Project
  previousDay?: Booking
}

export function DayPlanForm({ initialValues, project, previousDay }: Props) {
  const format = useFormatters()
  const related = useRelatedRecords()
  const confirm = useConfirm()
  const showToast = useToast()
  const { createProject } = useProjectEdits()
  const { createBooking } = useBookingEdits()
  const cards = useRateCardsQuery().data ?? []
  const formik = useFormik({
    initialValues,
    validate: createValidator(dayPlanSchema),
    onSubmit: saveDays,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const { values } = formik
  const rates = project?.rates ?? cards.find(({ id }) => id === values.rate_card_id)?.rates ?? null

  const dates = [...values.dates].sort()
  const firstDate = dates[0] ?? format.getToday()
  // A wrap can fall on the date after the last one.
  const bookingsQuery = useBookingsInRangeQuery(
    firstDate,
    addDaysToDate(dates.at(-1) ?? firstDate, 1),
  )
  const prefetchedBookings = usePrefetchedBookingsQuery().data ?? []
  const bookings = bookingsQuery.data ?? prefetchedBookings
  const days = planDays(values, { bookings, previousDay, related, format })

  async function confirmOverlaps(): Promise<boolean> {
    const overlapCount = days.filter(({ conflicts }) => conflicts.length > 0).length
    if (overlapCount === 0) return true
    return confirm({
      title: `${formatCount(overlapCount, 'day overlaps', 'days overlap')} other bookings`,
      message: 'Your calendar will show the conflict until you move or release one of them.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change dates',
    })
  }

  async function saveDays() {
    if (!(await confirmOverlaps())) return
    const { client_id, title } = values
    const project_id =
      project?.id ?? createProject({ kind: 'production', client_id, title: title.trim(), rates })
    for (const { body, conflicts } of days) {
      createBooking({ ...body, project_id, allow_conflict: conflicts.length > 0 })
    }
    showToast({ message: `${formatCount(days.length, 'day')} added` })
    leaveScreen(project ? undefined : () => router.replace(`/projects/${project_id}`))
  }

  const verb = values.status === 'requested' ? 'Hold' : 'Book'
  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={project ? 'Add days' : 'New production'}
        footer={
          <Button
            label={`${verb} ${days.length === 0 ? 'days' : formatCount(days.length, 'day')}`}
            disabled={formik.isSubmitting}
            onPress={() => void formik.submitForm()}
          />
        }
      >
        {!project && <JobFields cards={cards} />}
        <DatesField />
        <HoursFields rates={rates} />
        <StatusFields />
        <PlannedDayList days={days} />
        <FormTextField name="address" label="Location" placeholder="Stage, studio or address" />
        <FormTextField name="talent" label="Talent" hint="One name on each line" multiline />
      </ScreenLayout>
    </FormikProvider>
  )
}
