import type { Booking, Look, PartyMember } from '@/api/generated'
import { getMemberClientId } from '@/api/partyMembers'
import { foldText } from '@/formatting/textMatching'

/** A client or, with `member_name`, someone without a client record in that client's bookings. */
export type PersonKey = { client_id: string; member_name: string }

/** Someone whom the artist makes up at one booking. */
export type Person = PersonKey & { name: string; member: PartyMember | null }

export function identifyPerson(booking: Booking, member: PartyMember | null): Person {
  const ownClientId = member ? getMemberClientId(booking, member) : booking.client_id
  return {
    client_id: ownClientId ?? booking.client_id,
    member_name: member && ownClientId === null ? member.name : '',
    name: (member ?? booking.client).name,
    member,
  }
}

export function identifyLookPerson(
  booking: Booking,
  { party_member_id }: Pick<Look, 'party_member_id'>,
): Person {
  return identifyPerson(
    booking,
    booking.party_members.find(({ id }) => id === party_member_id) ?? null,
  )
}

/** The party or talent, or else the client. A production's client is not made up. */
export function listPeople(booking: Booking): Person[] {
  const isClientOnly = booking.party_members.length === 0 && booking.kind !== 'production'
  const members = isClientOnly ? [null] : booking.party_members
  return members.map((member) => identifyPerson(booking, member))
}

/** The booking's client and its members' own client records. */
export function listClientIds({ client_id, party_members }: Booking): string[] {
  return [...new Set([client_id, ...party_members.flatMap((member) => member.client_id ?? [])])]
}

export function isSamePerson(left: PersonKey, right: PersonKey): boolean {
  return (
    left.client_id === right.client_id && foldText(left.member_name) === foldText(right.member_name)
  )
}

/** Includes the records from before a member had a client record, which are under their name. */
export function filterByPerson<Item extends PersonKey>(
  records: Item[],
  booking: Booking,
  person: Person,
): Item[] {
  const nameKey = { client_id: booking.client_id, member_name: person.name }
  return records.filter((record) => isSamePerson(record, person) || isSamePerson(record, nameKey))
}

export type PersonLooks = {
  /** The look of this booking. */
  look?: Look
  /** The looks of other bookings: earlier ones of the same project first, then by latest visit. */
  otherLooks: Look[]
  /** The look that the artist would repeat: the trial's, or else the last visit's. */
  previousLook?: Look
}

/** `looks` are sorted latest visit first. */
export function selectPersonLooks(looks: Look[], booking: Booking, person: Person): PersonLooks {
  const ownLooks = filterByPerson(looks, booking, person)
  const isEarlier = (look: Look) => Date.parse(look.visit_at) <= Date.parse(booking.start_at)
  const isTrial = (look: Look) =>
    isEarlier(look) && look.project_id !== null && look.project_id === booking.project_id
  const otherLooks = ownLooks
    .filter((look) => look.booking_id !== booking.id)
    .sort((left, right) => Number(isTrial(right)) - Number(isTrial(left)))

  return {
    look: ownLooks.find(
      ({ booking_id, party_member_id }) =>
        booking_id === booking.id &&
        (party_member_id === null || party_member_id === person.member?.id),
    ),
    otherLooks,
    previousLook: otherLooks.find(isEarlier),
  }
}
