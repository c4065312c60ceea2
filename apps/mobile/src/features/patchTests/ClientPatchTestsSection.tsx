import type { Client } from '@/api/generated'
import { usePatchTestsQuery } from '@/api/patchTests'
import { SectionHeader } from '@/components'
import { isSamePerson } from '@/features/looks/people'
import { useFormatters } from '@/formatting/useFormatters'

import { PatchTestList } from './PatchTestList'

type Props = { client: Client }

export function ClientPatchTestsSection({ client }: Props) {
  const format = useFormatters()
  const tests = usePatchTestsQuery([client.id]).data ?? []
  const person = { client_id: client.id, member_name: '', name: client.name }
  if (client.is_company) return null

  return (
    <>
      <SectionHeader title="Patch tests" />
      <PatchTestList
        person={person}
        tests={tests.filter((test) => isSamePerson(test, person))}
        date={format.getToday()}
      />
    </>
  )
}
