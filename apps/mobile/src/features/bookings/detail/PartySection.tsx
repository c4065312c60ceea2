import type { Booking } from '@/api/generated'
import { Avatar, ListCard, ListItem, SectionHeader } from '@/components'

import { describeHeadcount, describeItems, getPartyTitle } from '../bookingText'

type Props = { booking: Booking }

export function PartySection({ booking }: Props) {
  const { party_members: members, items, kind } = booking
  if (members.length === 0) return null

  return (
    <>
      <SectionHeader title={getPartyTitle(kind)} detail={describeHeadcount(members.length)} />
      <ListCard>
        {members.map(({ id, name }) => (
          <ListItem
            key={id}
            leading={<Avatar name={name} size={36} />}
            title={name}
            subtitle={
              describeItems(items.filter((item) => item.party_member_id === id)) || 'No service yet'
            }
          />
        ))}
      </ListCard>
    </>
  )
}
