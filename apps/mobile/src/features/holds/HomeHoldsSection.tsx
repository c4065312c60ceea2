import { router } from 'expo-router'
import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { useHolds } from '@/api/holds'
import { useUpcomingProjectsQuery } from '@/api/projects'
import { Button, ListCard, ListItem, SectionHeader } from '@/components'
import { formatCount } from '@/formatting/text'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { DeadlineBadge } from './DeadlineBadge'
import { getHoldDeadline } from './holdRules'
import { describeRank } from './holdText'

const PAGE_SIZE = 4

/** Holds with a deadline come first, by deadline. The others keep their order, by date. */
function compareDeadlines(left: Booking, right: Booking): number {
  const [leftMs = 0, rightMs = 0] = [left, right].map((hold) => {
    const deadline = getHoldDeadline(hold)
    return deadline ? toEpochMs(deadline.dueAt) : Number.MAX_SAFE_INTEGER
  })
  return leftMs - rightMs
}

export function HomeHoldsSection() {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const holds = [...useHolds()].sort(compareDeadlines)
  if (holds.length === 0) return null

  return (
    <>
      <SectionHeader title="Holds" detail={formatCount(holds.length, 'hold')} />
      <ListCard testID="holds">
        {holds.slice(0, visibleCount).map((hold) => (
          <HoldRow key={hold.id} hold={hold} />
        ))}
        {holds.length > visibleCount && (
          <Button
            variant="ghost"
            size="small"
            label="Show more holds"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  )
}

function HoldRow({ hold }: { hold: Booking }) {
  const format = useFormatters()
  const project = useUpcomingProjectsQuery().data?.find(({ id }) => id === hold.project_id)

  return (
    <ListItem
      icon="bookmark-outline"
      title={project?.title ?? hold.client.name}
      subtitle={`${format.formatDate(hold.start_at, 'weekday')} · ${describeRank(hold.hold_rank)}`}
      onPress={() => router.push(`/bookings/${hold.id}`)}
    >
      <DeadlineBadge hold={hold} />
    </ListItem>
  )
}
