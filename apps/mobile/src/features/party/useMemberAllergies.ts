import { getAllergyAlert, useClientsQuery } from '@/api/clients'
import type { Booking, PartyAnswer, PartyMember } from '@/api/generated'
import { usePartyAnswersQuery } from '@/api/partyAnswers'
import { getMemberClientId } from '@/api/partyMembers'

type AllergyLookup = (member: PartyMember) => string

/** Returns a function that joins a member's own allergies, their profile's and their answers'. */
export function useMemberAllergies(booking: Booking): AllergyLookup {
  return useAllergyLookup(booking, usePartyAnswersQuery(booking).data ?? [])
}

/** Like `useMemberAllergies`, for a caller that has the booking's `answers`. */
export function useAllergyLookup(booking: Booking, answers: PartyAnswer[]): AllergyLookup {
  const clients = useClientsQuery().data ?? []

  function getProfileAllergies(clientId: string | null): string {
    if (clientId === booking.client_id) return booking.client.allergies
    const client = clientId && clients.find(({ id }) => id === clientId)
    return client ? getAllergyAlert(client) : ''
  }

  return (member) => {
    const texts = [
      member.allergies,
      getProfileAllergies(getMemberClientId(booking, member)),
      ...answers
        .filter((answer) => answer.party_member_id === member.id)
        .map((answer) => answer.allergies),
    ]
    const lines = texts.flatMap((text) => text.split('\n')).map((line) => line.trim())
    return [...new Set(lines)].filter(Boolean).join('\n')
  }
}
