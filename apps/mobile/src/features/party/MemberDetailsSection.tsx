import { ListCard, ListItem } from '@/components'
import { describeDurationAndPrice } from '@/features/bookings/bookingText'
import { ContactRow } from '@/features/clients/ContactRow'
import { useFormatters } from '@/formatting/useFormatters'

import type { MemberProps } from './MemberBoundary'
import { listMemberItems } from './members'
import { openMemberEditor } from './partyNavigation'

export function MemberDetailsSection({ booking, member }: MemberProps) {
  const format = useFormatters()
  const items = listMemberItems(booking, member)

  return (
    <ListCard>
      {items.map((item) => (
        <ListItem
          key={item.id}
          icon="brush-outline"
          title={item.name}
          subtitle={describeDurationAndPrice(item, format)}
        />
      ))}
      {items.length === 0 && (
        <ListItem
          icon="brush-outline"
          title="Add a service"
          onPress={() => openMemberEditor(booking, member)}
        />
      )}
      {member.ready_by_min !== null && (
        <ListItem
          icon="flag-outline"
          title={`Ready by ${format.formatMinuteOfDay(member.ready_by_min)}`}
          subtitle="Earlier than the others"
        />
      )}
      {Boolean(member.phone || member.email) && <ContactRow contact={member} />}
    </ListCard>
  )
}
