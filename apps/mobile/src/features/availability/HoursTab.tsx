import { useAvailabilityWindowEdits, useAvailabilityWindowsQuery } from '@/api/availabilityWindows'
import { useBusiness } from '@/api/business'
import type { AvailabilityWindow } from '@/api/generated'
import { Alert, ListSkeleton, QueryBoundary, SectionHeader, Text } from '@/components'
import { formatTimeZoneName } from '@/formatting/time'

import { buildWindows, isSameWindow, type Period } from './weeklyHours'
import { WeeklyHoursCard } from './WeeklyHoursCard'

export function HoursTab() {
  const { timezone } = useBusiness()
  const windowsQuery = useAvailabilityWindowsQuery()

  return (
    <>
      <SectionHeader title="Weekly hours" detail={`${formatTimeZoneName(timezone)} time`} />
      <QueryBoundary query={windowsQuery} skeleton={<ListSkeleton rowCount={7} />}>
        {(windows) => <WeeklyHours windows={windows} />}
      </QueryBoundary>
    </>
  )
}

function WeeklyHours({ windows }: { windows: AvailabilityWindow[] }) {
  const { createAvailabilityWindow, deleteAvailabilityWindow } = useAvailabilityWindowEdits()

  function replaceHours(weekdays: number[], periods: Period[]) {
    const oldWindows = windows.filter((window) => weekdays.includes(window.weekday))
    const newWindows = buildWindows(weekdays, periods)
    for (const window of newWindows) {
      if (!oldWindows.some((old) => isSameWindow(old, window))) createAvailabilityWindow(window)
    }
    for (const old of oldWindows) {
      if (!newWindows.some((window) => isSameWindow(old, window))) deleteAvailabilityWindow(old)
    }
  }

  return (
    <>
      {windows.length === 0 && (
        <Alert
          tone="accent"
          icon="time"
          title="No hours yet."
          message="Tap a day to open it, then copy it to the others."
        />
      )}
      <WeeklyHoursCard windows={windows} onChange={replaceHours} />
      <Text variant="small" color="textSecondary" className="text-center">
        These hours limit clients only. You can book any time.
      </Text>
    </>
  )
}
