import type { Option } from '@/components'

import { describeNetDays } from './documentText'

const COMMON_NET_DAYS = [0, 7, 14, 30, 45, 60, 90]

/** The common terms, and `currentNetDays` if it is not among them. */
export function listTermOptions(currentNetDays: number): Option<number>[] {
  return [...new Set([...COMMON_NET_DAYS, Math.max(0, currentNetDays)])]
    .sort((left, right) => left - right)
    .map((netDays) => ({ value: netDays, label: describeNetDays(netDays) }))
}
