import type { ReactNode } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import { useDocumentQuery } from '@/api/documents'
import type { Document } from '@/api/generated'
import { EmptyState, navigateBack, QueryBoundary, ScreenLayout } from '@/components'

type Props = { documentId: string; children: (document: Document) => ReactNode }

/** Loads one document, with a whole screen for its loading, missing and error states. */
export function DocumentBoundary({ documentId, children }: Props) {
  const query = useDocumentQuery(documentId)
  if (query.data) return children(query.data)

  return (
    <ScreenLayout navigation="back" navigationTitle="Money">
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          title="This document is gone"
          message="It may have been deleted on another device."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary query={query}>{children}</QueryBoundary>
      )}
    </ScreenLayout>
  )
}
