import { formatCount } from '@/formatting/text'
import { getMinutesBetween } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'
import type { Tone } from '@/theme'

import type { HoldDeadline } from './holdRules'

const RANK_LABELS = ['First hold', 'Second hold', 'Third hold']
const MINUTES_PER_DAY = 24 * 60

const DEADLINE_TEXTS = {
  challenge: { pending: 'Challenged', passed: 'Challenge ran out', prefix: 'Answer due' },
  expiry: { pending: 'Expires', passed: 'Hold expired', prefix: 'Held until' },
}

export function describeRank(rank: number | null): string {
  return RANK_LABELS[(rank ?? 0) - 1] ?? 'Hold'
}

function describeTimeLeft(minuteCount: number): string {
  if (minuteCount < 60) return `${minuteCount} min`
  if (minuteCount < 2 * MINUTES_PER_DAY) return `${Math.round(minuteCount / 60)} h`
  return formatCount(Math.round(minuteCount / MINUTES_PER_DAY), 'day')
}

export function describeDeadline({ type, dueAt }: HoldDeadline, now: Date, format: Formatters) {
  const { pending, passed, prefix } = DEADLINE_TEXTS[type]
  const minuteCount = getMinutesBetween(now, dueAt)
  const isPassed = minuteCount <= 0
  const timeLeft = describeTimeLeft(minuteCount)
  const countdown =
    type === 'challenge' ? `${pending} · ${timeLeft} left` : `${pending} in ${timeLeft}`
  const pendingTone: Tone =
    type === 'challenge' || minuteCount <= MINUTES_PER_DAY ? 'warning' : 'info'
  return {
    title: isPassed ? passed : countdown,
    detail: `${prefix} ${format.formatDateTime(dueAt)}`,
    tone: isPassed ? ('danger' as const) : pendingTone,
    isPassed,
  }
}
