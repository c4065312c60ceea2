import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { View } from 'react-native'

import { useApplicationPlanEdits, useApplicationPlansQuery } from '@/api/applicationPlans'
import { useBookingQuery } from '@/api/bookings'
import { useBusiness, useBusinessEdits } from '@/api/business'
import type { ApplicationPlan, Booking } from '@/api/generated'
import {
  Button,
  createValidator,
  FormNumberField,
  FormSkeleton,
  FormStepper,
  FormSwitch,
  FormTimeField,
  ListCard,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  useConfirm,
  useUnsavedChangesGuard,
} from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { useSaveBookingPatch } from '@/features/bookings/editor/useSaveBookingPatch'
import { PatchTestRequirementField } from '@/features/patchTests/PatchTestRequirementField'
import { formatCount } from '@/formatting/text'
import { formatDuration, getMinutesBetween } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'

import { buildSchedule, calculateTurnaround } from './applicationSchedule'
import { buildDayPatch, isUpcomingDay } from './dayPatch'
import { planSchema, toPlanValues, type PlanValues } from './planFormValues'
import { ScheduleCard } from './ScheduleCard'
import { TurnaroundAlert } from './TurnaroundAlert'
import { useOtherDays } from './useOtherDays'

const TITLE = 'Application plan'
const TURNAROUND_STEP_MIN = 30
const MAX_TURNAROUND_MIN = 24 * 60

type Props = { bookingId: string }

export function ApplicationPlanScreen({ bookingId }: Props) {
  return (
    <BookingBoundary query={useBookingQuery(bookingId)} navigationTitle={TITLE}>
      {(booking) => <PlanLoader booking={booking} />}
    </BookingBoundary>
  )
}

function PlanLoader({ booking }: { booking: Booking }) {
  const plansQuery = useApplicationPlansQuery(booking.client_id)
  if (plansQuery.data) return <PlanForm booking={booking} plans={plansQuery.data} />

  return (
    <ScreenLayout navigation="close" navigationTitle={TITLE}>
      <QueryBoundary query={plansQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function PlanForm({ booking, plans }: { booking: Booking; plans: ApplicationPlan[] }) {
  const { timeZone } = useFormatters()
  const confirm = useConfirm()
  const business = useBusiness()
  const { updateBusiness } = useBusinessEdits()
  const { createPlan, updatePlan, deletePlan } = useApplicationPlanEdits()
  const saveBookingPatch = useSaveBookingPatch()
  const otherDays = useOtherDays(booking)
  const laterDays = otherDays.filter(
    (day) =>
      isUpcomingDay(day) &&
      day.day_type === booking.day_type &&
      getMinutesBetween(booking.start_at, day.start_at) > 0,
  )
  const findPlan = (day: Booking) => plans.find(({ booking_id }) => booking_id === day.id)
  const plan = findPlan(booking)
  const [initialValues] = useState(() => ({
    // A new plan starts from the client's latest one.
    ...toPlanValues(plan ?? plans[0]),
    min_turnaround_min: business.min_turnaround_min,
    includesLaterDays: false,
  }))
  const formik = useFormik({
    initialValues,
    validate: createValidator(planSchema),
    async onSubmit(values) {
      for (const day of values.includesLaterDays ? [booking, ...laterDays] : [booking]) {
        if (!(await saveDay(day, planSchema.parse(values)))) return
      }
      if (values.min_turnaround_min !== initialValues.min_turnaround_min) {
        updateBusiness({ min_turnaround_min: values.min_turnaround_min })
      }
      leaveScreen()
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const { values } = formik
  const validValues = planSchema.safeParse(values).data
  const schedule = validValues && buildSchedule(validValues, booking.start_at, timeZone)
  const otherCallTimes = otherDays.map((day) =>
    validValues && values.includesLaterDays && laterDays.includes(day)
      ? buildSchedule(validValues, day.start_at, timeZone).callAt
      : day.start_at,
  )

  /** Resolves to false if the day's new times conflict and the artist leaves that open. */
  async function saveDay(day: Booking, planValues: PlanValues): Promise<boolean> {
    const dayPatch = buildDayPatch(day, buildSchedule(planValues, day.start_at, timeZone))
    if (dayPatch && !(await saveBookingPatch(day, dayPatch))) return false
    const savedPlan = findPlan(day)
    if (savedPlan) updatePlan(savedPlan, diffValues(toPlanValues(savedPlan), planValues))
    else createPlan(day, planValues)
    return true
  }

  async function confirmRemoval(savedPlan: ApplicationPlan) {
    const isConfirmed = await confirm({
      title: 'Remove this plan?',
      message: 'The day keeps its call and wrap.',
      confirmLabel: 'Remove plan',
      destructive: true,
    })
    if (!isConfirmed) return
    leaveScreen()
    deletePlan(savedPlan)
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={TITLE}
        footer={
          <Button label="Save plan" disabled={formik.isSubmitting} onPress={formik.handleSubmit} />
        }
      >
        <TimeFields />
        {schedule && (
          <>
            <SectionHeader
              title="Your day"
              detail={isUpcomingDay(booking) ? 'Saving sets its call and wrap' : undefined}
            />
            <ScheduleCard schedule={schedule} />
            <TurnaroundAlert
              turnaround={calculateTurnaround(schedule, otherCallTimes, timeZone)}
              minimumMin={values.min_turnaround_min}
            />
          </>
        )}
        <ListCard>
          {laterDays.length > 0 && (
            <FormSwitch
              name="includesLaterDays"
              label="Use on the later days"
              subtitle={`${formatCount(laterDays.length, 'more day')} in this production`}
            />
          )}
          <FormStepper
            name="min_turnaround_min"
            label="Minimum turnaround"
            subtitle="For all your jobs"
            step={TURNAROUND_STEP_MIN}
            max={MAX_TURNAROUND_MIN}
            formatValue={formatDuration}
          />
        </ListCard>
        <PatchTestRequirementField />
        {plan && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Remove this plan"
            onPress={() => void confirmRemoval(plan)}
          />
        )}
      </ScreenLayout>
    </FormikProvider>
  )
}

function TimeFields() {
  return (
    <>
      <View className="flex-row gap-3">
        <FormTimeField name="on_set_min" label="On set" className="flex-1" />
        <FormTimeField name="wrap_min" label="Camera wrap" className="flex-1" />
      </View>
      <View className="flex-row gap-3">
        <FormNumberField name="setup_min" label="Set-up" suffix="min" className="flex-1" />
        <FormNumberField
          name="application_min"
          label="Application"
          suffix="min"
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <FormNumberField name="wardrobe_min" label="Wardrobe" suffix="min" className="flex-1" />
        <FormNumberField name="removal_min" label="Removal" suffix="min" className="flex-1" />
      </View>
    </>
  )
}
