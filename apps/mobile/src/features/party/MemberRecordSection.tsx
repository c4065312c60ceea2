import { router } from 'expo-router'

import { useBookingEdits } from '@/api/bookings'
import { useClientEdits } from '@/api/clients'
import { usePartyAnswersQuery } from '@/api/partyAnswers'
import { getMemberClientId } from '@/api/partyMembers'
import { ListCard, ListItem, navigateBack, useConfirm, useToast } from '@/components'
import { useClientLimit } from '@/features/clients/useClientLimit'
import { useSaveTimeline } from '@/features/timeline/useSaveTimeline'

import type { MemberProps } from './MemberBoundary'
import { useMemberAllergies } from './useMemberAllergies'

/** Makes the member a client, or removes them from the booking. */
export function MemberRecordSection({ booking, member }: MemberProps) {
  const confirm = useConfirm()
  const showToast = useToast()
  const clientLimit = useClientLimit()
  const getAllergies = useMemberAllergies(booking)
  const answers = usePartyAnswersQuery(booking).data ?? []
  const { createClient } = useClientEdits()
  const { updateBooking } = useBookingEdits()
  const { savePartyPatch } = useSaveTimeline(booking)
  const clientId = getMemberClientId(booking, member)
  const { id, name, email, phone } = member

  function saveAsClient() {
    if (clientLimit.isReached) return router.push('/clients/limit')
    const skin_notes = answers
      .filter((answer) => answer.party_member_id === id)
      .flatMap((answer) => answer.answer_rows)
      .filter((row) => row.text !== '' && row.profile_field !== 'allergies')
      .map((row) => `${row.label} ${row.text}`)
      .join('\n')
    const client_id = createClient({
      name,
      email,
      phone,
      skin_notes,
      allergies: getAllergies(member),
    })
    updateBooking(booking, { party_members: [{ id, client_id }] })
    showToast({ message: `${name} is now a client` })
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'Their services come off this booking too.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep them',
      destructive: true,
    })
    if (isConfirmed && (await savePartyPatch({ party_members: [{ id, deleted: true }] }))) {
      navigateBack()
    }
  }

  return (
    <ListCard>
      {clientId ? (
        <ListItem
          icon="person-circle-outline"
          title="Open client profile"
          onPress={() => router.push(`/clients/${clientId}`)}
        />
      ) : (
        <ListItem
          icon="person-add-outline"
          title="Save as a client"
          subtitle="With their contact details, allergies and answers"
          showChevron={false}
          onPress={saveAsClient}
        />
      )}
      <ListItem
        icon="trash-outline"
        title="Remove from this booking"
        titleColor="danger"
        showChevron={false}
        onPress={() => void confirmRemoval()}
      />
    </ListCard>
  )
}
