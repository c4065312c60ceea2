import { useLocalSearchParams } from 'expo-router'

import { DocumentDetailScreen } from '@/features/documents/detail/DocumentDetailScreen'

export default function DocumentDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <DocumentDetailScreen documentId={id} />
}
