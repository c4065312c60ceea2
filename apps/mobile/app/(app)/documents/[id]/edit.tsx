import { useLocalSearchParams } from 'expo-router'

import { EditDocumentScreen } from '@/features/documents/editor/EditDocumentScreen'

export default function EditDocumentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditDocumentScreen documentId={id} />
}
