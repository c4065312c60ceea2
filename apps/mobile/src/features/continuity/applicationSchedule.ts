import type { ApplicationPlan } from '@/api/generated'
import { resolveCall, resolveWrap } from '@/features/productions/dayTimes'
import { sumDurations, scheduleBackward } from '@/features/timeline/stepSchedule'
import {
  addDaysToDate,
  addMinutesToInstant,
  getMinutesBetween,
  toInstant,
  toWallClock,
} from '@/formatting/time'

export type PlanTimes = Pick<
  ApplicationPlan,
  'on_set_min' | 'wrap_min' | 'setup_min' | 'application_min' | 'wardrobe_min' | 'removal_min'
>

export type ScheduleStep = { label: string; startAt: string; durationMin: number }
export type ApplicationSchedule = { callAt: string; finishAt: string; steps: ScheduleStep[] }

/** Works back from the on-set time, on the day that now starts at `dayStartAt`. */
export function buildSchedule(
  plan: PlanTimes,
  dayStartAt: string,
  timeZone: string,
): ApplicationSchedule {
  const preparation = [
    { label: 'Call and set-up', durationMin: plan.setup_min },
    { label: 'Application', durationMin: plan.application_min },
    { label: 'Wardrobe', durationMin: plan.wardrobe_min },
  ]
  const preparationMin = sumDurations(preparation)
  const onSetAt = resolveCall(
    addMinutesToInstant(dayStartAt, preparationMin),
    plan.on_set_min,
    timeZone,
  )
  const wrapAt = resolveWrap(onSetAt, plan.wrap_min, timeZone)
  const steps = [
    ...scheduleBackward(0, preparation).map(({ label, startMin, durationMin }) => ({
      label,
      startAt: addMinutesToInstant(onSetAt, startMin),
      durationMin,
    })),
    { label: 'On set', startAt: onSetAt, durationMin: getMinutesBetween(onSetAt, wrapAt) },
    { label: 'Removal', startAt: wrapAt, durationMin: plan.removal_min },
  ]

  return {
    callAt: addMinutesToInstant(onSetAt, -preparationMin),
    finishAt: addMinutesToInstant(wrapAt, plan.removal_min),
    steps: steps.filter((step) => step.durationMin > 0),
  }
}

export type Turnaround = { restMin: number; nextCallAt: string; isNextCallBooked: boolean }

/**
 * The rest until the next of `otherCallTimes` (earliest first) that is no later than the next date,
 * or else until the same call on the next date.
 */
export function calculateTurnaround(
  { callAt, finishAt }: Pick<ApplicationSchedule, 'callAt' | 'finishAt'>,
  otherCallTimes: string[],
  timeZone: string,
): Turnaround {
  const { date, minuteOfDay } = toWallClock(callAt, timeZone)
  const nextDate = addDaysToDate(date, 1)
  const bookedCallAt = otherCallTimes.find(
    (otherCallAt) =>
      getMinutesBetween(callAt, otherCallAt) > 0 &&
      toWallClock(otherCallAt, timeZone).date <= nextDate,
  )
  const nextCallAt = bookedCallAt ?? toInstant(nextDate, minuteOfDay, timeZone)
  return {
    restMin: Math.max(0, getMinutesBetween(finishAt, nextCallAt)),
    nextCallAt,
    isNextCallBooked: bookedCallAt !== undefined,
  }
}
