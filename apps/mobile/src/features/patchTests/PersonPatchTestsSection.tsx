import type { Booking } from '@/api/generated'
import { usePatchTestsQuery } from '@/api/patchTests'
import { SectionHeader } from '@/components'
import { filterByPerson, listClientIds, type Person } from '@/features/looks/people'
import { useFormatters } from '@/formatting/useFormatters'

import { PatchTestList } from './PatchTestList'

type Props = { booking: Booking; person: Person; title?: string }

/** One person's tests, as they stand on the booking's date. */
export function PersonPatchTestsSection({ booking, person, title = 'Patch tests' }: Props) {
  const { date } = useFormatters().toWallClock(booking.start_at)
  const tests = usePatchTestsQuery(listClientIds(booking)).data ?? []

  return (
    <>
      <SectionHeader title={title} />
      <PatchTestList person={person} tests={filterByPerson(tests, booking, person)} date={date} />
    </>
  )
}
