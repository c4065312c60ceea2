import { formatPhone } from '@/formatting/phone'
import { z } from 'zod'

import { PARTY_MEMBER_DEFAULTS } from '@/api/bookingChanges'
import type { Booking, BookingUpdate, PartyMember } from '@/api/generated'
import { toItemValues } from '@/features/bookings/editor/bookingFormValues'
import { clientFormSchema } from '@/features/clients/editor/clientForm'
import { createId } from '@/offline/ids'
import { diffValues } from '@/offline/patches'

import { findLead, listMemberItems } from './members'

export const memberFormSchema = clientFormSchema
  .pick({ name: true, email: true, allergies: true })
  .extend({
    phone: z
      .string()
      .trim()
      .max(40, 'This is too long to save.')
      .transform((text) => text || null),
    role: z.string().trim().max(200, 'This is too long to save.'),
    ready_by_min: z.number().nullable(),
  })

export type MemberFormValues = ReturnType<typeof toMemberFormValues>

export function toMemberFormValues(booking: Booking, member: PartyMember, country: string) {
  const { id, name, role, email, allergies, ready_by_min } = member
  const phone = member.phone ? formatPhone(member.phone, country) : ''
  const items = listMemberItems(booking, member).map(toItemValues)
  return { id, name, role, email: email ?? '', phone, allergies, ready_by_min, items }
}

/** A new member starts with the services of the last guest, as most of a party books the same. */
export function createMemberFormValues(booking: Booking, country: string): MemberFormValues {
  const id = createId()
  const lead = findLead(booking)
  const lastGuest = booking.party_members.findLast((member) => member !== lead)
  const items = (lastGuest ? listMemberItems(booking, lastGuest) : []).map((item) => ({
    ...toItemValues(item),
    id: createId(),
    party_member_id: id,
  }))
  return {
    ...toMemberFormValues(booking, { ...PARTY_MEMBER_DEFAULTS, id, sort: 0 }, country),
    items,
  }
}

function toRows(values: MemberFormValues) {
  return {
    party_members: [{ id: values.id, ...memberFormSchema.parse(values) }],
    items: values.items,
  }
}

/** `savedValues` is null for a new member. */
export function toMemberPatch(
  savedValues: MemberFormValues | null,
  values: MemberFormValues,
): BookingUpdate {
  if (!savedValues) return toRows(values)
  return diffValues(toRows(savedValues), toRows(values), ['party_members', 'items'])
}
