import type { Booking } from '@/api/generated'
import { usePartyAnswersQuery } from '@/api/partyAnswers'
import { Alert } from '@/components'

import { listUnmatchedAnswers } from './members'
import { useMemberAllergies } from './useMemberAllergies'

type Props = { booking: Booking }

/** Goes below the client's own allergy alert, and does not repeat it. */
export function PartyAllergyAlerts({ booking }: Props) {
  const getAllergies = useMemberAllergies(booking)
  const isShownAbove = (name: string, allergies: string) =>
    name === booking.client.name && allergies === booking.client.allergies.trim()

  return (
    <>
      {booking.party_members.map((member) => {
        const allergies = getAllergies(member)
        if (!allergies || isShownAbove(member.name, allergies)) return null
        return <Alert key={member.id} title={`${member.name}’s allergy:`} message={allergies} />
      })}
      <UnmatchedAllergyAlerts booking={booking} />
    </>
  )
}

/** An allergy counts from the moment it is sent, before the artist has matched its answer. */
export function UnmatchedAllergyAlerts({ booking }: Props) {
  const answers = usePartyAnswersQuery(booking).data ?? []

  return listUnmatchedAnswers(booking, answers)
    .filter(({ allergies }) => allergies !== '')
    .map(({ id, name, allergies }) => (
      <Alert key={id} title={`${name}’s allergy:`} message={allergies} />
    ))
}
