import { useState } from 'react'

import { DOCUMENT_CHILD_KEYS, isLocked } from '@/api/documentChanges'
import { useDocumentEdits } from '@/api/documents'
import type { ClientSummary, Document } from '@/api/generated'
import { EmptyState, navigateBack, ScreenLayout } from '@/components'
import { diffValues } from '@/offline/patches'

import { DocumentBoundary } from '../DocumentBoundary'
import { DocumentEditor } from './DocumentEditor'
import { toDocumentBody, toFormValues, type DocumentFormValues } from './documentFormValues'

type Props = { documentId: string }

export function EditDocumentScreen({ documentId }: Props) {
  return (
    <DocumentBoundary documentId={documentId}>
      {(document) => <SavedDocumentEditor document={document} />}
    </DocumentBoundary>
  )
}

function SavedDocumentEditor({ document }: { document: Document }) {
  const { updateDocument } = useDocumentEdits()
  // The patch holds this form's edits only, whatever another device changes meanwhile.
  const [initialDocument] = useState(document)
  const title = `Edit ${document.type}`

  function saveChanges(values: DocumentFormValues, client: ClientSummary) {
    const { line_items } = initialDocument
    const initialBody = { ...toDocumentBody(toFormValues(initialDocument)), line_items }
    const patch = diffValues(initialBody, toDocumentBody(values), DOCUMENT_CHILD_KEYS)
    updateDocument(document, patch, client)
  }

  if (isLocked(initialDocument)) {
    return (
      <ScreenLayout navigation="back" navigationTitle={title}>
        <EmptyState
          title={`This ${document.type} is ${document.status}`}
          message="It can’t be changed any more. Duplicate it to start a new one."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </ScreenLayout>
    )
  }
  return (
    <DocumentEditor
      document={initialDocument}
      title={title}
      onSave={saveChanges}
      navigateAfterSave={navigateBack}
    />
  )
}
