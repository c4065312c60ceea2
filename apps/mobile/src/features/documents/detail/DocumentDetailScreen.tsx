import { router } from 'expo-router'
import { useState } from 'react'

import { isLocked } from '@/api/documentChanges'
import type { Document } from '@/api/generated'
import { useCanTakeCards } from '@/api/paymentAccount'
import { useDocumentPaymentsQuery } from '@/api/payments'
import {
  Card,
  IconButton,
  ListCard,
  ListItem,
  OverflowMenu,
  ScreenLayout,
  SectionHeader,
  Text,
} from '@/components'
import { PaymentRow } from '@/features/payments/PaymentRow'
import { getDocumentTarget } from '@/features/payments/paymentTargets'
import { PayNowRow } from '@/features/payments/PayNowRow'
import { PayNowSheet } from '@/features/payments/PayNowSheet'
import { RecordPaymentSheet } from '@/features/payments/RecordPaymentSheet'
import { useFormatters } from '@/formatting/useFormatters'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { DocumentBoundary } from '../DocumentBoundary'
import { DocumentStatusBadge } from '../DocumentStatusBadge'
import { describeDocument, TYPE_LABELS } from '../documentText'
import { LineItemRow } from '../LineItemRow'
import { TotalsCard } from '../TotalsCard'
import { DetailsSection } from './DetailsSection'
import { DocumentFooter } from './DocumentFooter'
import { DocumentNotice } from './DocumentNotice'
import { listMenuActions } from './menuActions'
import { SendSheet } from './SendSheet'
import { useDocumentCommands } from './useDocumentCommands'

type Props = { documentId: string }

export function DocumentDetailScreen({ documentId }: Props) {
  return (
    <DocumentBoundary documentId={documentId}>
      {(document) => <DocumentDetail document={document} />}
    </DocumentBoundary>
  )
}

function DocumentDetail({ document }: { document: Document }) {
  const format = useFormatters()
  const refreshScreen = useRefreshScreen()
  const payments = useDocumentPaymentsQuery(document).data ?? []
  const [isShowingCode, setIsShowingCode] = useState(false)
  const canTakeCards = useCanTakeCards()
  const commands = useDocumentCommands(document)

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle={TYPE_LABELS[document.type]}
      overline={describeDocument(document, format)}
      title={document.client.name}
      titleTrailing={<DocumentStatusBadge status={document.status} />}
      actions={
        <>
          <IconButton
            variant="inverse"
            icon="eye-outline"
            label="Preview"
            onPress={() => router.push(`/documents/${document.id}/preview`)}
          />
          <OverflowMenu
            title={`${TYPE_LABELS[document.type]} ${document.number}`}
            message={commands.isOnline ? undefined : 'Some of these need a connection.'}
            actions={listMenuActions(document, commands)}
          />
        </>
      }
      footer={<DocumentFooter document={document} commands={commands} />}
      onRefresh={refreshScreen}
    >
      <DocumentNotice document={document} />
      <ListCard>
        {document.line_items.map((line) => (
          <LineItemRow key={line.id} line={line} />
        ))}
        {!isLocked(document) && (
          <ListItem
            dense
            title={`Edit ${document.type}`}
            titleColor="primary"
            onPress={commands.edit}
          />
        )}
      </ListCard>
      <TotalsCard document={document} />
      {canTakeCards && document.type === 'invoice' && document.totals_cents.balance > 0 && (
        <ListCard>
          <PayNowRow onPress={() => setIsShowingCode(true)} />
        </ListCard>
      )}
      {payments.length > 0 && (
        <>
          <SectionHeader title="Payments" />
          <ListCard>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </ListCard>
        </>
      )}
      {document.notes !== '' && (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <Text selectable>{document.notes}</Text>
          </Card>
        </>
      )}
      <DetailsSection document={document} />

      {isShowingCode && (
        <PayNowSheet ids={{ document_id: document.id }} onClose={() => setIsShowingCode(false)} />
      )}
      {commands.openSheet === 'send' && (
        <SendSheet document={document} onClose={commands.closeSheet} />
      )}
      {commands.openSheet === 'payment' && (
        <RecordPaymentSheet target={getDocumentTarget(document)} onClose={commands.closeSheet} />
      )}
    </ScreenLayout>
  )
}
