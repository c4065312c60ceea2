import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { useClientLooksQuery } from '@/api/looks'
import { ListCard, ListItem, SectionHeader } from '@/components'
import { openMember } from '@/features/party/partyNavigation'
import { useFormatters } from '@/formatting/useFormatters'

import { FaceThumbnail } from './chart/FaceThumbnail'
import { openLook, openNewLook } from './lookNavigation'
import { describeContinuity, formatVisitDate, getLookName, joinDetails } from './lookText'
import {
  listClientIds,
  listPeople,
  selectPersonLooks,
  type Person,
  type PersonLooks,
} from './people'
import { PersonLookSection } from './PersonLookSection'

type Props = { booking: Booking }

/** Before the visit starts, only someone with a look to repeat shows here. Talent always does. */
export function BookingLooksSection({ booking }: Props) {
  const { status, kind } = booking
  const [person, ...otherPeople] = listPeople(booking)
  const isOptional = kind !== 'production' && status !== 'checked_in' && status !== 'completed'
  if (!person || status === 'cancelled' || status === 'no_show') return null

  return otherPeople.length === 0 ? (
    <PersonLookSection booking={booking} person={person} isOptional={isOptional} />
  ) : (
    <PartyLooks booking={booking} isOptional={isOptional} />
  )
}

function PartyLooks({ booking, isOptional }: Props & { isOptional: boolean }) {
  const looks = useClientLooksQuery(listClientIds(booking)).data ?? []
  const [isExpanded, setIsExpanded] = useState(false)
  const allRows = listPeople(booking).map((person) => ({
    person,
    ...selectPersonLooks(looks, booking, person),
  }))
  const rows = allRows.filter((row) => isExpanded || !isOptional || row.look || row.previousLook)
  if (rows.length === 0) return null
  const expandAction = { label: 'Everyone', onPress: () => setIsExpanded(true) }

  return (
    <>
      <SectionHeader
        title="Looks"
        action={rows.length < allRows.length ? expandAction : undefined}
      />
      <ListCard>
        {rows.map((row) => (
          <PersonRow key={row.person.member?.id} booking={booking} {...row} />
        ))}
      </ListCard>
    </>
  )
}

type RowProps = Props & PersonLooks & { person: Person }

function PersonRow({ booking, person, look, previousLook }: RowProps) {
  const format = useFormatters()

  function describeLook(): string {
    if (look) return joinDetails([getLookName(look), describeContinuity(look)])
    if (!previousLook) return 'Record the look'
    return `${getLookName(previousLook)} on ${formatVisitDate(previousLook, format)}, ready to copy`
  }

  function openRow() {
    if (look) openLook(look)
    else if (previousLook && person.member) openMember(booking, person.member)
    else openNewLook(booking, person)
  }

  return (
    <ListItem
      leading={<FaceThumbnail colors={(look ?? previousLook)?.face_colors} />}
      title={person.name}
      subtitle={describeLook()}
      onPress={openRow}
    />
  )
}
