import { useState } from 'react'

import { useBusiness } from '@/api/business'
import { useClientQuery } from '@/api/clients'
import type { SentDocument } from '@/api/generated'
import { useResendDocument } from '@/api/sentDocuments'
import { Alert, Button, SectionHeader, Text } from '@/components'
import { ContractText } from '@/features/templates/ContractText'
import { FormPreview } from '@/features/templates/FormPreview'
import { useIsOnline } from '@/offline/useIsOnline'

import { DeliverySheet } from '../DeliverySheet'
import { getDocumentDeliveryText } from '../deliveryText'
import { ProgressSection } from './ProgressSection'
import { SentDocumentLayout } from './SentDocumentLayout'

type Props = { document: SentDocument }

export function PendingDocument({ document }: Props) {
  const business = useBusiness()
  const client = useClientQuery(document.client_id).data
  const isOnline = useIsOnline()
  const request = useResendDocument(document.id)
  const [isSending, setIsSending] = useState(false)

  return (
    <SentDocumentLayout
      document={document}
      footer={
        <Button
          icon="paper-plane-outline"
          label={document.public_url ? 'Send again' : 'Send a new link'}
          disabled={!isOnline}
          onPress={() => setIsSending(true)}
        />
      }
    >
      {!document.public_url && (
        <Alert tone="warning" title="Link revoked." message="Your client can’t open this now." />
      )}
      <ProgressSection document={document} />
      {document.sent_to ? (
        <Text variant="small" color="textSecondary" className="text-center">
          Emailed to {document.sent_to}
        </Text>
      ) : null}
      <SectionHeader title="What you sent" />
      {document.type === 'contract' ? (
        <ContractText sections={document.sections} />
      ) : (
        <FormPreview fields={document.fields} />
      )}
      {isSending && (
        <DeliverySheet<SentDocument>
          {...getDocumentDeliveryText(document, business)}
          email={document.sent_to ?? client?.email ?? null}
          request={request}
          send={request.mutate}
          onClose={() => setIsSending(false)}
        />
      )}
    </SentDocumentLayout>
  )
}
