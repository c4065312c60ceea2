import type { Booking, PartyAnswer } from '@/api/generated'
import { usePartyAnswersQuery } from '@/api/partyAnswers'
import { Alert } from '@/components'

import { listUnmatchedAnswers } from './members'
import { useAllergyLookup } from './useMemberAllergies'

type Props = { booking: Booking }
type ListProps = Props & { answers: PartyAnswer[] }

/** Goes below the client's own allergy alert, and does not repeat it. */
export function PartyAllergyAlerts({ booking }: Props) {
  return <PartyAllergyList booking={booking} answers={usePartyAnswersQuery(booking).data ?? []} />
}

/** Like `PartyAllergyAlerts`, for a caller that has the booking's `answers`. */
export function PartyAllergyList({ booking, answers }: ListProps) {
  const getAllergies = useAllergyLookup(booking, answers)
  const isShownAbove = (name: string, allergies: string) =>
    name === booking.client.name && allergies === booking.client.allergies.trim()

  return (
    <>
      {booking.party_members.map((member) => {
        const allergies = getAllergies(member)
        if (!allergies || isShownAbove(member.name, allergies)) return null
        return <Alert key={member.id} title={`${member.name}’s allergy:`} message={allergies} />
      })}
      <UnmatchedAllergyList booking={booking} answers={answers} />
    </>
  )
}

/** An allergy counts from the moment it is sent, before the artist has matched its answer. */
export function UnmatchedAllergyAlerts({ booking }: Props) {
  return (
    <UnmatchedAllergyList booking={booking} answers={usePartyAnswersQuery(booking).data ?? []} />
  )
}

function UnmatchedAllergyList({ booking, answers }: ListProps) {
  return listUnmatchedAnswers(booking, answers)
    .filter(({ allergies }) => allergies !== '')
    .map(({ id, name, allergies }) => (
      <Alert key={id} title={`${name}’s allergy:`} message={allergies} />
    ))
}
