// Every time in this file is in minutes relative to the party's ready-by time, so at most 0.
import type { TimelineEntry } from '@/api/generated'

import type { Assignments, Task } from './tasks'
import { scheduleForward, sumDurations, scheduleBackward, type Scheduled } from './stepSchedule'

export type PlanLimits = { setupMin: number; touchUpMin: number; earliestArrivalMin: number }

export type Plan = {
  arrivalMin: number
  /** All artists start together. */
  startMin: number
  touchUpStartMin: number
  /** By `artist_index`. */
  schedules: Scheduled<Task>[][]
  /** How long before the earliest arrival the plan needs the artists. Above 0 it is impossible. */
  shortfallMin: number
  /** The member whose own ready-by time brings the start forward, if any. */
  limitingMemberId: string | null
}

type StartLimit = { startMin: number; memberId: string | null }

/** The latest start for one artist's `tasks` as a whole, then for each own ready-by time. */
function listStartLimits(tasks: Task[], endMin: number): StartLimit[] {
  const startMin = endMin - sumDurations(tasks)
  const memberLimits = scheduleBackward(endMin, tasks).flatMap((task) => {
    const overrunMin = task.endMin - (task.readyByMin ?? 0)
    return overrunMin > 0 ? [{ startMin: startMin - overrunMin, memberId: task.memberId }] : []
  })
  return [{ startMin, memberId: null }, ...memberLimits]
}

/** The plan with the latest start that meets every ready-by time. */
export function buildPlan(assignments: Assignments, limits: PlanLimits): Plan {
  const touchUpStartMin = 0 - limits.touchUpMin
  const { startMin, memberId } = assignments
    .flatMap((tasks) => listStartLimits(tasks, touchUpStartMin))
    .reduce((earliest, limit) => (limit.startMin < earliest.startMin ? limit : earliest))
  const arrivalMin = startMin - limits.setupMin

  return {
    arrivalMin,
    startMin,
    touchUpStartMin,
    schedules: assignments.map((tasks) => scheduleForward(startMin, tasks)),
    shortfallMin: Math.max(0, limits.earliestArrivalMin - arrivalMin),
    limitingMemberId: memberId,
  }
}

export function toEntries(plan: Plan): TimelineEntry[] {
  const shared = { party_member_id: null, artist_index: null }
  const taskEntries = plan.schedules.flatMap((tasks, artist_index) =>
    tasks.map((task): TimelineEntry => ({
      type: task.memberId === null ? 'break' : 'person',
      party_member_id: task.memberId,
      artist_index,
      offset_min: task.startMin,
      duration_min: task.durationMin,
    })),
  )
  const entries: TimelineEntry[] = [
    {
      type: 'setup',
      ...shared,
      offset_min: plan.arrivalMin,
      duration_min: plan.startMin - plan.arrivalMin,
    },
    ...taskEntries,
    {
      type: 'touch_ups',
      ...shared,
      offset_min: plan.touchUpStartMin,
      duration_min: 0 - plan.touchUpStartMin,
    },
  ]
  return entries.filter((entry) => entry.duration_min > 0)
}

export function toAssignments(entries: TimelineEntry[], artistCount: number): Assignments {
  return Array.from({ length: artistCount }, (_, artistIndex) =>
    entries
      .filter((entry) => entry.artist_index === artistIndex)
      .map((entry) => ({ memberId: entry.party_member_id, durationMin: entry.duration_min })),
  )
}
