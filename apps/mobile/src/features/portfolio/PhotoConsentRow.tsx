import { useState } from 'react'

import { useClientEdits } from '@/api/clients'
import type { Client } from '@/api/generated'
import { ActionSheet, Badge, ListCard, ListItem, useToast } from '@/components'

function describeConsent(photoConsent: boolean | null) {
  if (photoConsent === null) {
    return { label: 'Not asked', tone: 'neutral', detail: 'We ask you before publishing' } as const
  }
  return photoConsent
    ? ({ label: 'Given', tone: 'success', detail: 'You may publish their photos' } as const)
    : ({ label: 'Withdrawn', tone: 'danger', detail: 'Their photos stay private' } as const)
}

type Props = { client: Client }

export function PhotoConsentRow({ client }: Props) {
  const { updateClient } = useClientEdits()
  const showToast = useToast()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { label, tone, detail } = describeConsent(client.photo_consent)

  function setConsent(photo_consent: boolean) {
    updateClient(client, { photo_consent })
    showToast({ message: photo_consent ? 'Consent recorded' : 'Consent withdrawn' })
  }

  return (
    <>
      <ListCard>
        <ListItem
          title="Portfolio consent"
          subtitle={detail}
          trailing={<Badge label={label} tone={tone} />}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Portfolio consent"
        message={`May photos of ${client.name} appear on your booking page?`}
        actions={[
          {
            label: 'Record consent',
            subtitle: 'Nothing is published until you choose to',
            icon: 'shield-checkmark-outline',
            disabled: client.photo_consent === true,
            onPress: () => setConsent(true),
          },
          {
            label: 'Withdraw consent',
            subtitle: 'Makes all of their portfolio photos private',
            icon: 'eye-off-outline',
            destructive: true,
            disabled: client.photo_consent === false,
            onPress: () => setConsent(false),
          },
        ]}
      />
    </>
  )
}
