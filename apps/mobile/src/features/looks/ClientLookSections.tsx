import { useState } from 'react'

import type { Client, Look } from '@/api/generated'
import { useClientLooksQuery } from '@/api/looks'
import { Button, ListCard, SectionHeader } from '@/components'
import { useNow } from '@/formatting/useNow'

import { LookCard } from './LookCard'
import { LookRow } from './LookRow'

const PAGE_SIZE = 5

type Props = { client: Client }

/** The client's own looks, without those of their guests. Latest visit first. */
function useOwnLooks(client: Client): Look[] {
  return (useClientLooksQuery([client.id]).data ?? []).filter((look) => look.member_name === '')
}

export function LastLookSection({ client }: Props) {
  const now = useNow()
  const looks = useOwnLooks(client)
  const lastLook = looks.find(({ visit_at }) => Date.parse(visit_at) <= now.getTime())
  const look = lastLook ?? looks.at(-1)
  if (!look) return null

  return (
    <>
      <SectionHeader title={lastLook ? 'Last look' : 'Planned look'} />
      <LookCard look={look} />
    </>
  )
}

export function LookHistorySection({ client }: Props) {
  const looks = useOwnLooks(client)
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  if (looks.length === 0) return null

  return (
    <>
      <SectionHeader title="Looks" />
      <ListCard>
        {looks.slice(0, visibleCount).map((look) => (
          <LookRow key={look.id} look={look} />
        ))}
      </ListCard>
      {looks.length > visibleCount && (
        <Button
          variant="ghost"
          label="Show earlier looks"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}
