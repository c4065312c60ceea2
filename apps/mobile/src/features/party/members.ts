import type { Booking, BookingItem, PartyAnswer, PartyMember } from '@/api/generated'
import { getMemberClientId } from '@/api/partyMembers'

export const BRIDE_ROLE = 'Bride'

export function listMemberItems({ items }: Booking, { id }: PartyMember): BookingItem[] {
  return items.filter((item) => item.party_member_id === id)
}

/** The bride, or else the booking's client if they are in the party. */
export function findLead(booking: Booking): PartyMember | undefined {
  return (
    booking.party_members.find(({ role }) => role === BRIDE_ROLE) ??
    booking.party_members.find((member) => getMemberClientId(booking, member) === booking.client_id)
  )
}

/** Includes the answers of a member who has since been removed. */
export function listUnmatchedAnswers(booking: Booking, answers: PartyAnswer[]): PartyAnswer[] {
  return answers.filter(
    (answer) => !booking.party_members.some(({ id }) => id === answer.party_member_id),
  )
}

/** The name that a person has until the artist learns theirs. */
export function createPlaceholderName(index: number): string {
  return `Person ${index + 1}`
}

export function hasPlaceholderName({ name }: PartyMember): boolean {
  return /^Person \d+$/.test(name)
}
