import { useMemo } from 'react'

import { useClientsWithAllergiesQuery } from '@/api/clients'
import type { Booking } from '@/api/generated'
import { useUpcomingPartyAnswersQuery } from '@/api/partyAnswers'

export type AllergyCheck = (booking: Booking) => boolean

/**
 * Returns a function that tells whether anyone on a booking has an allergy: on the booking itself,
 * on a member's client profile or in a party answer. It reads prefetched lists only.
 */
export function useAllergyCheck(): AllergyCheck {
  const clients = useClientsWithAllergiesQuery().data
  const answers = useUpcomingPartyAnswersQuery().data

  return useMemo(() => {
    const clientIds = new Set<string | null>(clients?.map(({ id }) => id))
    const bookingIds = new Set(
      answers?.filter(({ allergies }) => allergies !== '').map(({ booking_id }) => booking_id),
    )
    return ({ id, client, party_members }) =>
      [client, ...party_members].some(({ allergies }) => allergies.trim() !== '') ||
      party_members.some(({ client_id }) => clientIds.has(client_id)) ||
      bookingIds.has(id)
  }, [clients, answers])
}
