import { useState } from 'react'

import { useBusiness } from '@/api/business'
import type { Booking } from '@/api/generated'
import { BottomSheet, ListCard, ListItem, SectionHeader, Text } from '@/components'
import { formatPhone } from '@/formatting/phone'
import { useFormatters } from '@/formatting/useFormatters'

import { useClientContact } from '../useClientContact'

type Props = { booking: Booking }

/** What the client wrote and accepted on the booking page. */
export function PageSubmissionSection({ booking }: Props) {
  const format = useFormatters()
  const { country } = useBusiness()
  const [arePoliciesOpen, setArePoliciesOpen] = useState(false)
  const { client_message, accepted_policies, submitted_phone } = booking
  const { call } = useClientContact({ phone: submitted_phone, email: null })
  const hasOtherPhone = call !== null && submitted_phone !== booking.client.phone
  const acceptanceText = `Accepted ${format.formatDateTime(booking.created_at)}`
  if (!client_message && !accepted_policies && !hasOtherPhone) return null

  return (
    <>
      <SectionHeader title="From your booking page" />
      <ListCard>
        {client_message !== '' && (
          <Text selectable className="py-4">
            “{client_message}”
          </Text>
        )}
        {hasOtherPhone && (
          <ListItem
            icon="call-outline"
            title={formatPhone(submitted_phone, country)}
            subtitle="Given for this booking"
            onPress={call}
          />
        )}
        {accepted_policies !== '' && (
          <ListItem
            icon="shield-checkmark-outline"
            title="Policies"
            subtitle={acceptanceText}
            onPress={() => setArePoliciesOpen(true)}
          />
        )}
      </ListCard>
      <BottomSheet
        visible={arePoliciesOpen}
        onClose={() => setArePoliciesOpen(false)}
        title="Policies"
        message={`${acceptanceText}, in these words.`}
      >
        <Text selectable>{accepted_policies}</Text>
      </BottomSheet>
    </>
  )
}
