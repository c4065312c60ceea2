import { router } from 'expo-router'

import { useApplicationPlansQuery } from '@/api/applicationPlans'
import { useBusiness } from '@/api/business'
import type { ApplicationPlan, Booking } from '@/api/generated'
import { Alert, ListCard, ListItem, SectionHeader } from '@/components'
import { useSaveBookingPatch } from '@/features/bookings/editor/useSaveBookingPatch'
import { getActualTimes } from '@/features/productions/dayTimes'
import { useFormatters } from '@/formatting/useFormatters'

import { buildSchedule, calculateTurnaround } from './applicationSchedule'
import { buildDayPatch, isUpcomingDay } from './dayPatch'
import { ScheduleCard } from './ScheduleCard'
import { TurnaroundAlert } from './TurnaroundAlert'
import { useOtherDays } from './useOtherDays'

type Props = { booking: Booking }

/** A production day's application and removal. */
export function ApplicationSection({ booking }: Props) {
  const plans = useApplicationPlansQuery(booking.client_id).data
  const plan = plans?.find(({ booking_id }) => booking_id === booking.id)
  const openEditor = () => router.push(`/bookings/${booking.id}/application`)

  if (plan) {
    const action = {
      label: 'Edit',
      accessibilityLabel: 'Edit application and removal',
      onPress: openEditor,
    }
    return (
      <>
        <SectionHeader title="Application and removal" action={action} />
        <PlanSummary booking={booking} plan={plan} />
      </>
    )
  }
  if (!isUpcomingDay(booking) || booking.day_type === 'prep' || booking.day_type === 'travel')
    return null
  return (
    <>
      <SectionHeader title="Application and removal" />
      <ListCard>
        <ListItem
          icon="hourglass-outline"
          title="Plan the timings"
          subtitle="Work back from the on-set time"
          onPress={openEditor}
        />
      </ListCard>
    </>
  )
}

function PlanSummary({ booking, plan }: Props & { plan: ApplicationPlan }) {
  const { timeZone } = useFormatters()
  const business = useBusiness()
  const saveBookingPatch = useSaveBookingPatch()
  const otherCallTimes = useOtherDays(booking).map((day) => day.start_at)
  const schedule = buildSchedule(plan, booking.start_at, timeZone)
  const dayPatch = buildDayPatch(booking, schedule)
  const finishAt = getActualTimes(booking).wrapAt ?? schedule.finishAt
  const turnaround = calculateTurnaround({ ...schedule, finishAt }, otherCallTimes, timeZone)

  return (
    <>
      {dayPatch && (
        <Alert
          tone="info"
          message="The day’s call and wrap differ from this plan."
          action={{ label: 'Update day', onPress: () => void saveBookingPatch(booking, dayPatch) }}
        />
      )}
      <ScheduleCard schedule={schedule} />
      {(turnaround.isNextCallBooked || isUpcomingDay(booking)) && (
        <TurnaroundAlert turnaround={turnaround} minimumMin={business.min_turnaround_min} />
      )}
    </>
  )
}
