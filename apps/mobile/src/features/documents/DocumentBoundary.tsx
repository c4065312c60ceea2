import type { ReactNode } from 'react'

import { useDocumentQuery } from '@/api/documents'
import type { Document } from '@/api/generated'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'

type Props = { documentId: string; children: (document: Document) => ReactNode }

/** Loads one document, with a whole screen for its loading, missing and error states. */
export function DocumentBoundary({ documentId, children }: Props) {
  const query = useDocumentQuery(documentId)
  if (query.data) return children(query.data)

  return (
    <RecordFallbackScreen
      query={query}
      navigationTitle="Money"
      notFound={{
        title: 'This document is gone',
        message: 'It may have been deleted on another device.',
      }}
    />
  )
}
