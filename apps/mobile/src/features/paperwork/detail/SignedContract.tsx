import type { SentDocument } from '@/api/generated'
import { Alert, Button, Card, DescriptionList, Divider, SectionHeader, Text } from '@/components'
import { usePdfSharing } from '@/features/sharing/usePdfSharing'
import { ContractText } from '@/features/templates/ContractText'
import { useIsOnline } from '@/offline/useIsOnline'

import { ProgressSection } from './ProgressSection'
import { SentDocumentLayout } from './SentDocumentLayout'

type Props = { contract: SentDocument }

export function SignedContract({ contract }: Props) {
  const isOnline = useIsOnline()
  const { sharePdf, isDownloading } = usePdfSharing({
    path: `/sent-documents/${contract.id}/pdf`,
    fileName: 'Signed agreement.pdf',
  })

  return (
    <SentDocumentLayout
      document={contract}
      footer={
        <Button
          icon="share-outline"
          label="Share signed PDF"
          loading={isDownloading}
          disabled={!isOnline}
          onPress={sharePdf}
        />
      }
    >
      <Alert
        tone="success"
        icon="lock-closed"
        title="Signed and locked."
        message="To change the terms, send a new contract."
      />
      <ProgressSection document={contract} />
      <SectionHeader title="Agreement" />
      <ContractText sections={contract.sections} />
      <SectionHeader title="Signature" />
      <Card className="gap-4">
        <Text variant="title1" italic color="primary">
          {contract.signature_name}
        </Text>
        <Divider />
        <DescriptionList
          items={[
            { label: 'Consent', value: contract.consent_text },
            { label: 'Link sent to', value: contract.sent_to ?? 'Shared by you' },
            { label: 'IP address', value: contract.signer_ip },
            { label: 'Browser', value: contract.signer_user_agent },
            { label: 'SHA-256 of the text', value: contract.body_sha256.replace(/.{8}/g, '$& ') },
          ]}
        />
      </Card>
    </SentDocumentLayout>
  )
}
