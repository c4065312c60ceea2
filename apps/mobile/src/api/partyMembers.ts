import { foldText } from '@/formatting/textMatching'

import type { Booking, PartyMember } from './generated'

/** A member who has the name of the booking's client is that client. */
export function getMemberClientId({ client }: Booking, member: PartyMember): string | null {
  return member.client_id ?? (foldText(member.name) === foldText(client.name) ? client.id : null)
}
