import { useState } from 'react'

import type { Booking, ReadinessItem } from '@/api/generated'
import { useReadinessQuery } from '@/api/readiness'
import { useBookingSentDocumentsQuery } from '@/api/sentDocuments'
import { ActionSheet, Alert, Button, ListCard, ProgressBar, SectionHeader } from '@/components'

import { listSendActions } from '../sendActions'
import { SentDocumentRow } from '../SentDocumentRow'
import { PaperworkLinkRow } from './PaperworkLinkRow'
import { ReadinessChecklist } from './ReadinessChecklist'

type Props = { booking: Booking }

export function ReadinessSection({ booking }: Props) {
  const readinessQuery = useReadinessQuery(booking.id)
  const sentDocuments = useBookingSentDocumentsQuery(booking.id).data ?? []
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { items = [], link } = readinessQuery.data ?? {}
  const sendActions = listSendActions(booking)
  // The checklist has only the newest contract and the newest form.
  const otherDocuments = sentDocuments.filter(({ id }) =>
    items.every(({ record_id }) => record_id !== id),
  )
  if (items.length + otherDocuments.length + sendActions.length === 0) return null

  return (
    <>
      {items.length > 0 ? <ReadinessSummary items={items} /> : <SectionHeader title="Paperwork" />}
      {readinessQuery.isError && !readinessQuery.data && (
        <Alert
          tone="warning"
          message="The checklist didn’t load."
          action={{ label: 'Try again', onPress: () => void readinessQuery.refetch() }}
        />
      )}
      {items.length > 0 && <ReadinessChecklist booking={booking} items={items} />}
      {(link || otherDocuments.length > 0) && (
        <ListCard>
          {link && <PaperworkLinkRow booking={booking} link={link} />}
          {otherDocuments.map((document) => (
            <SentDocumentRow key={document.id} document={document} />
          ))}
        </ListCard>
      )}
      {sendActions.length > 0 && (
        <Button
          variant="tonal"
          size="small"
          icon="paper-plane-outline"
          label="Send paperwork"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Send paperwork"
        actions={sendActions}
      />
    </>
  )
}

function ReadinessSummary({ items }: { items: ReadinessItem[] }) {
  const doneCount = items.filter(({ is_done }) => is_done).length

  return (
    <SectionHeader
      title="Readiness"
      detail={`${doneCount} of ${items.length} done`}
      trailing={
        <ProgressBar
          label="Readiness"
          color="success"
          progress={doneCount / items.length}
          segmentCount={items.length}
          className="w-20"
        />
      }
    />
  )
}
