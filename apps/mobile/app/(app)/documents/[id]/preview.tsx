import { useLocalSearchParams } from 'expo-router'

import { DocumentPreviewScreen } from '@/features/documents/detail/DocumentPreviewScreen'

export default function DocumentPreviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <DocumentPreviewScreen documentId={id} />
}
