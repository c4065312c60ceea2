// Who goes to which artist, and in what order.
import { moveItem } from '@/components/reordering'

import { sumDurations } from './stepSchedule'

export const MAX_ARTIST_COUNT = 6
export const BREAK_STEP_MIN = 15

/** A person's makeup, or a break when `memberId` is null. */
export type Task = {
  memberId: string | null
  durationMin: number
  /** The person's own ready-by time, in minutes relative to the party's. */
  readyByMin?: number
  isLead?: boolean
}

/** Each artist's tasks in order, by `artist_index`. */
export type Assignments = Task[][]
export type TaskPosition = { artistIndex: number; taskIndex: number }

/** Earlier ready-by times go first, and the lead goes last so that her makeup is freshest. */
function compareOrder(left: Task, right: Task): number {
  const leadDifference = Number(left.isLead ?? false) - Number(right.isLead ?? false)
  return (left.readyByMin ?? 0) - (right.readyByMin ?? 0) || leadDifference
}

/** The lead gets the first artist. Assigning the longest tasks first evens out the loads. */
function compareAssignmentPriority(left: Task, right: Task): number {
  const leadDifference = Number(right.isLead ?? false) - Number(left.isLead ?? false)
  return leadDifference || compareOrder(left, right) || right.durationMin - left.durationMin
}

function insertInOrder(tasks: Task[], task: Task): Task[] {
  const laterIndex = tasks.findIndex((other) => compareOrder(other, task) > 0)
  const index = laterIndex === -1 ? tasks.length : laterIndex
  return [...tasks.slice(0, index), task, ...tasks.slice(index)]
}

function assignToLeastBusy(assignments: Assignments, task: Task): Assignments {
  const loads = assignments.map(sumDurations)
  const artistIndex = loads.indexOf(Math.min(...loads))
  return assignments.map((tasks, index) =>
    index === artistIndex ? insertInOrder(tasks, task) : tasks,
  )
}

/** Keeps the order of `previous`, drops those who left, and gives newcomers to the least busy. */
export function assignPeople(people: Task[], artistCount: number, previous: Assignments = []) {
  const unassigned = new Map(people.map((person) => [person.memberId, person]))
  const kept = Array.from({ length: artistCount }, (_, artistIndex) =>
    (previous[artistIndex] ?? []).flatMap((task) => {
      if (task.memberId === null) return [task]
      const person = unassigned.get(task.memberId)
      unassigned.delete(task.memberId)
      return person ? [person] : []
    }),
  )
  return [...unassigned.values()].sort(compareAssignmentPriority).reduce(assignToLeastBusy, kept)
}

function changeTasks(
  assignments: Assignments,
  artistIndex: number,
  change: (tasks: Task[]) => Task[],
): Assignments {
  return assignments.map((tasks, index) => (index === artistIndex ? change(tasks) : tasks))
}

export function moveTask(
  assignments: Assignments,
  { artistIndex, taskIndex }: TaskPosition,
  targetIndex: number,
) {
  return changeTasks(assignments, artistIndex, (tasks) => moveItem(tasks, taskIndex, targetIndex))
}

export function removeTask(assignments: Assignments, { artistIndex, taskIndex }: TaskPosition) {
  return changeTasks(assignments, artistIndex, (tasks) =>
    tasks.filter((_, index) => index !== taskIndex),
  )
}

export function reassignTask(
  assignments: Assignments,
  position: TaskPosition,
  targetArtistIndex: number,
) {
  const task = assignments[position.artistIndex]?.[position.taskIndex]
  if (!task) return assignments
  return changeTasks(removeTask(assignments, position), targetArtistIndex, (tasks) =>
    insertInOrder(tasks, task),
  )
}

export function insertBreakAfter(
  assignments: Assignments,
  { artistIndex, taskIndex }: TaskPosition,
) {
  return changeTasks(assignments, artistIndex, (tasks) => [
    ...tasks.slice(0, taskIndex + 1),
    { memberId: null, durationMin: BREAK_STEP_MIN },
    ...tasks.slice(taskIndex + 1),
  ])
}

export function extendBreak(assignments: Assignments, { artistIndex, taskIndex }: TaskPosition) {
  return changeTasks(assignments, artistIndex, (tasks) =>
    tasks.map((task, index) =>
      index === taskIndex ? { ...task, durationMin: task.durationMin + BREAK_STEP_MIN } : task,
    ),
  )
}
