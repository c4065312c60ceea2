import fc from 'fast-check'

import { buildPlan, type Plan } from './plan'
import {
  assignPeople,
  insertBreakAfter,
  MAX_ARTIST_COUNT,
  moveTask,
  reassignTask,
  type Assignments,
  type Task,
} from './tasks'

const RUN_OPTIONS = { seed: 20270612, numRuns: 1000 }

const personArbitrary = fc.record({
  durationMin: fc.integer({ min: 1, max: 180 }),
  readyByMin: fc.oneof(fc.constant(0), fc.integer({ min: -360, max: 0 })),
})
const editArbitrary = fc.record({
  type: fc.constantFrom('move', 'reassign', 'break'),
  artistSeed: fc.nat(),
  taskSeed: fc.nat(),
  targetSeed: fc.nat(),
})
const caseArbitrary = fc.record({
  people: fc.array(personArbitrary, { minLength: 1, maxLength: 20 }),
  artistCount: fc.integer({ min: 1, max: MAX_ARTIST_COUNT }),
  finalArtistCount: fc.option(fc.integer({ min: 1, max: MAX_ARTIST_COUNT })),
  edits: fc.array(editArbitrary, { maxLength: 10 }),
  limits: fc.record({
    setupMin: fc.nat(60),
    touchUpMin: fc.nat(60),
    earliestArrivalMin: fc.integer({ min: -720, max: 0 }),
  }),
})

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never
type Case = Generated<typeof caseArbitrary>

function applyEdit(assignments: Assignments, edit: Generated<typeof editArbitrary>): Assignments {
  const artistIndex = edit.artistSeed % assignments.length
  const taskCount = assignments[artistIndex]?.length ?? 0
  if (taskCount === 0) return assignments
  const position = { artistIndex, taskIndex: edit.taskSeed % taskCount }
  if (edit.type === 'move') return moveTask(assignments, position, edit.targetSeed % taskCount)
  if (edit.type === 'break') return insertBreakAfter(assignments, position)
  return reassignTask(assignments, position, edit.targetSeed % assignments.length)
}

/** Checks `assertPlan` on random parties, after random edits and a change of the artist count. */
function checkEveryPlan(assertPlan: (plan: Plan, people: Task[], limits: Case['limits']) => void) {
  const property = fc.property(caseArbitrary, (input) => {
    const people = input.people.map((person, index) => ({
      ...person,
      memberId: String(index),
      isLead: index === 0,
    }))
    const edited = input.edits.reduce(applyEdit, assignPeople(people, input.artistCount))
    const assignments = assignPeople(people, input.finalArtistCount ?? input.artistCount, edited)
    assertPlan(buildPlan(assignments, input.limits), people, input.limits)
  })
  fc.assert(property, RUN_OPTIONS)
}

function getLatestEndMin(task: Task, limits: Case['limits']): number {
  return Math.min(task.readyByMin ?? 0, -limits.touchUpMin)
}

test('no artist has two tasks at once, or one before the set-up ends', () => {
  checkEveryPlan((plan, _people, { setupMin }) => {
    for (const tasks of plan.schedules) {
      const overlapping = tasks.filter(
        (task, index) => task.startMin < (tasks[index - 1]?.endMin ?? plan.arrivalMin + setupMin),
      )
      expect(overlapping).toEqual([])
    }
  })
})

test('each person is planned exactly once, for their whole duration', () => {
  checkEveryPlan((plan, people) => {
    const durations = people.map(({ memberId }) =>
      plan.schedules
        .flat()
        .filter((task) => task.memberId === memberId)
        .map((task) => task.endMin - task.startMin),
    )
    expect(durations).toEqual(people.map((person) => [person.durationMin]))
  })
})

test('everyone is done by their ready-by time and before the touch-ups', () => {
  checkEveryPlan((plan, _people, limits) => {
    expect(
      plan.schedules.flat().filter((task) => task.endMin > getLatestEndMin(task, limits)),
    ).toEqual([])
  })
})

test('a plan reports a shortfall exactly when the earliest arrival would miss a ready-by time', () => {
  checkEveryPlan((plan, _people, limits) => {
    const shiftMin = limits.earliestArrivalMin - plan.arrivalMin
    const overruns = plan.schedules
      .flat()
      .map((task) => task.endMin + shiftMin - getLatestEndMin(task, limits))
    expect(plan.shortfallMin).toBe(Math.max(0, ...overruns))
  })
})
