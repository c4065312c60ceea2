import { router } from 'expo-router'

import type { Booking, PartyMember } from '@/api/generated'

export function openMember(booking: Booking, member: PartyMember): void {
  router.push(`/bookings/${booking.id}/members/${member.id}`)
}

/** Without `member`, the editor adds one. */
export function openMemberEditor(booking: Booking, member?: PartyMember): void {
  router.push(`/bookings/${booking.id}/members/${member ? `${member.id}/edit` : 'new'}`)
}
