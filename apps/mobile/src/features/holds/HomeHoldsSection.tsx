import { router } from 'expo-router'

import type { Booking } from '@/api/generated'
import { useHolds } from '@/api/holds'
import { useUpcomingProjectsQuery } from '@/api/projects'
import { ListItem, PagedListCard, SectionHeader } from '@/components'
import { formatCount } from '@/formatting/text'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { DeadlineBadge } from './DeadlineBadge'
import { getHoldDeadline } from './holdRules'
import { describeRank } from './holdText'

const INITIAL_ROW_COUNT = 4

/** Holds with a deadline come first, by deadline. The others keep their order, by date. */
function compareDeadlines(left: Booking, right: Booking): number {
  const [leftMs = 0, rightMs = 0] = [left, right].map((hold) => {
    const deadline = getHoldDeadline(hold)
    return deadline ? toEpochMs(deadline.dueAt) : Number.MAX_SAFE_INTEGER
  })
  return leftMs - rightMs
}

export function HomeHoldsSection() {
  const holds = [...useHolds()].sort(compareDeadlines)
  if (holds.length === 0) return null

  return (
    <>
      <SectionHeader title="Holds" detail={formatCount(holds.length, 'hold')} />
      <PagedListCard
        testID="holds"
        items={holds}
        renderItem={(hold) => <HoldRow key={hold.id} hold={hold} />}
        initialRowCount={INITIAL_ROW_COUNT}
        moreLabel="Show more holds"
      />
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
      subtitle={`${format.formatDate(hold.start_at, 'weekdayShort')} ${format.formatDate(hold.start_at, 'short')} · ${describeRank(hold.hold_rank)}`}
      onPress={() => router.push(`/bookings/${hold.id}`)}
    >
      <DeadlineBadge hold={hold} />
    </ListItem>
  )
}
