import type { ComponentProps } from 'react'

import type { PatchTest } from '@/api/generated'
import { Badge } from '@/components'

import { getTestStatus, type TestStatus } from './patchTestRules'

const BADGES: Record<TestStatus, ComponentProps<typeof Badge>> = {
  passed: { label: 'Passed', tone: 'success', icon: 'checkmark-circle' },
  pending: { label: 'Waiting', tone: 'warning', icon: 'time' },
  failed: { label: 'Failed', tone: 'danger', icon: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
}

type Props = { test: PatchTest; date: string }

/** The test's status on `date`. */
export function PatchTestBadge({ test, date }: Props) {
  return <Badge {...BADGES[getTestStatus(test, date)]} />
}
