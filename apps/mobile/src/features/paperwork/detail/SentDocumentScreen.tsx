import { useLocalSearchParams } from 'expo-router'

import { hasErrorCode } from '@/api/ApiError'
import { isComplete, useSentDocumentQuery } from '@/api/sentDocuments'
import { EmptyState, navigateBack, QueryBoundary, ScreenLayout } from '@/components'

import { PendingDocument } from './PendingDocument'
import { SignedContract } from './SignedContract'
import { SubmittedForm } from './SubmittedForm'

export function SentDocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useSentDocumentQuery(id)
  const document = query.data

  if (document && !isComplete(document)) return <PendingDocument document={document} />
  if (document?.type === 'contract') return <SignedContract contract={document} />
  if (document) return <SubmittedForm form={document} />
  return (
    <ScreenLayout navigation="back" navigationTitle="Paperwork">
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          motif="document"
          title="This document is gone"
          message="It may have been withdrawn or replaced."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      )}
    </ScreenLayout>
  )
}
