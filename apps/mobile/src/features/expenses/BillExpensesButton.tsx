import { router } from 'expo-router'
import { useState } from 'react'

import { isLocked } from '@/api/documentChanges'
import { useDocumentEdits, type DocumentType } from '@/api/documents'
import { calculateLineAmount } from '@/api/documentTotals'
import type { Document } from '@/api/generated'
import { ActionSheet, Button, useToast, type SheetAction } from '@/components'
import type { Line } from '@/features/documents/editor/bookingLines'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

type Props = {
  lines: Line[]
  /** The job's quotes and invoices. */
  documents: Document[]
  onNewDocument: (type: DocumentType) => void
}

function listMissingLines(lines: Line[], document: Document): Line[] {
  return lines.filter(({ source_id }) =>
    document.line_items.every((line) => line.source_id !== source_id),
  )
}

export function BillExpensesButton({ lines, documents, onNewDocument }: Props) {
  const format = useFormatters()
  const showToast = useToast()
  const { updateDocument } = useDocumentEdits()
  const [isOpen, setIsOpen] = useState(false)
  const totalCents = lines.reduce((sum, line) => sum + calculateLineAmount(line), 0)

  function addLines(document: Document) {
    const firstSort = Math.max(-1, ...document.line_items.map(({ sort }) => sort)) + 1
    const line_items = listMissingLines(lines, document).map((line, index) => ({
      ...line,
      id: createId(),
      sort: firstSort + index,
    }))
    updateDocument(document, { line_items })
    showToast({
      message: `${formatCount(line_items.length, 'line')} added`,
      action: { label: 'View', onPress: () => router.push(`/documents/${document.id}`) },
    })
  }

  const addActions = documents
    .filter((document) => !isLocked(document) && listMissingLines(lines, document).length > 0)
    .map((document): SheetAction => ({
      label: `Add to ${document.number || `the new ${document.type}`}`,
      subtitle: document.status === 'draft' ? 'Draft' : 'Your client sees the change on their link',
      icon: 'add-circle-outline',
      onPress: () => addLines(document),
    }))

  return (
    <>
      <Button
        variant="tonal"
        size="small"
        icon="receipt-outline"
        label={`Bill ${format.formatMoney(totalCents)} of expenses`}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Bill ${formatCount(lines.length, 'expense')}`}
        actions={[
          ...addActions,
          {
            label: 'New invoice',
            icon: 'receipt-outline',
            onPress: () => onNewDocument('invoice'),
          },
          {
            label: 'New quote',
            icon: 'document-text-outline',
            onPress: () => onNewDocument('quote'),
          },
        ]}
      />
    </>
  )
}
