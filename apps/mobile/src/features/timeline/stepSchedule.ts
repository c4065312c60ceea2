export type Step = { durationMin: number }
export type Scheduled<Item extends Step> = Item & { startMin: number; endMin: number }

export function sumDurations(steps: Step[]): number {
  return steps.reduce((sum, step) => sum + step.durationMin, 0)
}

/** Puts `steps` end to end, in order, from `startMin`. */
export function scheduleForward<Item extends Step>(
  startMin: number,
  steps: Item[],
): Scheduled<Item>[] {
  return steps.map((step, index) => {
    const stepStartMin = startMin + sumDurations(steps.slice(0, index))
    return { ...step, startMin: stepStartMin, endMin: stepStartMin + step.durationMin }
  })
}

/** Puts `steps` end to end, in order, so that the last one ends at `readyByMin`. */
export function scheduleBackward<Item extends Step>(readyByMin: number, steps: Item[]) {
  return scheduleForward(readyByMin - sumDurations(steps), steps)
}
