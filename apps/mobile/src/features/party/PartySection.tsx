import type { Booking } from '@/api/generated'
import { Avatar, Badge, ListCard, ListItem, SectionHeader } from '@/components'
import { describeHeadcount, describeItems, getPartyTitle } from '@/features/bookings/bookingText'
import { MAX_ITEM_COUNT } from '@/features/bookings/editor/bookingFormValues'

import { listMemberItems } from './members'
import { PartyLinkRow } from './PartyLinkRow'
import { openMember, openMemberEditor } from './partyNavigation'
import { UnmatchedAnswersSection } from './UnmatchedAnswersSection'
import { useMemberAllergies } from './useMemberAllergies'

type Props = { booking: Booking }

export function PartySection({ booking }: Props) {
  const getAllergies = useMemberAllergies(booking)
  const { party_members: members, kind, status } = booking
  const isOpen = status === 'requested' || status === 'confirmed' || status === 'checked_in'
  if (kind === 'single' || (members.length === 0 && !isOpen)) return null

  return (
    <>
      <SectionHeader
        title={getPartyTitle(kind)}
        detail={members.length > 0 ? describeHeadcount(members.length) : undefined}
      />
      <ListCard>
        {members.map((member) => (
          <ListItem
            key={member.id}
            leading={<Avatar name={member.name} size={36} />}
            title={member.name}
            subtitle={[
              member.role,
              describeItems(listMemberItems(booking, member)) ||
                (kind === 'party' && 'No service yet'),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              getAllergies(member) !== '' && <Badge tone="danger" icon="warning" label="Allergy" />
            }
            showChevron={false}
            onPress={() => openMember(booking, member)}
          />
        ))}
        {isOpen && members.length < MAX_ITEM_COUNT && (
          <ListItem
            icon="person-add-outline"
            title="Add person"
            titleColor="primary"
            showChevron={false}
            onPress={() => openMemberEditor(booking)}
          />
        )}
        {isOpen && <PartyLinkRow booking={booking} />}
      </ListCard>
      <UnmatchedAnswersSection booking={booking} />
    </>
  )
}
