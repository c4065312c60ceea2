export type TimeSource = { getWallMs: () => number; getMonotonicMs: () => number }
export type ClockState = { elapsedMs: number; wallMs: number }

export const SYSTEM_TIME: TimeSource = {
  getWallMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
}

/**
 * Measures the age of queued edits. The monotonic clock stops while the phone sleeps or the app is
 * closed, and the wall clock can be set back, so each step takes the larger of the two. A wall
 * clock that is set forward looks like sleep: waiting edits then count as older than they are.
 */
export class QueueClock {
  private state: ClockState
  private monotonicMs: number

  constructor(
    private readonly time: TimeSource,
    storedState?: ClockState,
  ) {
    this.state = storedState ?? { elapsedMs: 0, wallMs: time.getWallMs() }
    this.monotonicMs = time.getMonotonicMs()
  }

  readState(): ClockState {
    const wallMs = this.time.getWallMs()
    const monotonicMs = this.time.getMonotonicMs()
    const stepMs = Math.max(wallMs - this.state.wallMs, monotonicMs - this.monotonicMs)
    this.state = { elapsedMs: this.state.elapsedMs + stepMs, wallMs }
    this.monotonicMs = monotonicMs
    return this.state
  }

  readElapsedMs(): number {
    return this.readState().elapsedMs
  }
}
