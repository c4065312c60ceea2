import { useLocalSearchParams } from 'expo-router'

import { isComplete, useSentDocumentQuery } from '@/api/sentDocuments'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'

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
    <RecordFallbackScreen
      query={query}
      navigationTitle="Paperwork"
      notFound={{
        motif: 'document',
        title: 'This document is gone',
        message: 'It may have been withdrawn or replaced.',
      }}
    />
  )
}
