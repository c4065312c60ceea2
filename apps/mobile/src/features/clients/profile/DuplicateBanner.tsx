import { router } from 'expo-router'

import type { Client } from '@/api/generated'
import { Banner } from '@/components'

import { DUPLICATE_REASON_LABELS } from '../clientText'
import { getMergeHref, useDuplicatePairsQuery } from '../merge/duplicatePairs'

type Props = { client: Client }

export function DuplicateBanner({ client }: Props) {
  const pair = useDuplicatePairsQuery().data?.find((candidate) =>
    [candidate.client.id, candidate.duplicate.id].includes(client.id),
  )
  if (!pair) return null
  const otherClient = pair.client.id === client.id ? pair.duplicate : pair.client

  return (
    <Banner
      tone="accent"
      icon="git-merge-outline"
      title={`Possible duplicate of ${otherClient.name}`}
      message={DUPLICATE_REASON_LABELS[pair.reason]}
      onPress={() => router.push(getMergeHref(pair))}
    />
  )
}
