import { router } from 'expo-router'

import { useClientSentDocumentsQuery } from '@/api/sentDocuments'
import { Alert } from '@/components'

import { needsReview } from './sentDocumentText'

type Props = { clientId: string }

export function UnreviewedFormsAlert({ clientId }: Props) {
  const form = useClientSentDocumentsQuery(clientId).data?.find(needsReview)
  if (!form) return null

  return (
    <Alert
      tone="warning"
      icon="clipboard-outline"
      message={`${form.title} has new answers.`}
      action={{ label: 'Review', onPress: () => router.push(`/sent-documents/${form.id}`) }}
    />
  )
}
