import { router } from 'expo-router'

import type { Booking, Look } from '@/api/generated'

import type { Person } from './people'

export function openLook({ id }: Pick<Look, 'id'>): void {
  router.push(`/looks/${id}`)
}

export function openNewLook(booking: Booking, { member }: Person): void {
  router.push(`/bookings/${booking.id}/look${member ? `?memberId=${member.id}` : ''}`)
}
