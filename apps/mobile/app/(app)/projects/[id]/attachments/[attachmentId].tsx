import { useLocalSearchParams } from 'expo-router'

import { AttachmentScreen } from '@/features/productions/project/AttachmentScreen'

export default function AttachmentRoute() {
  const { id, attachmentId } = useLocalSearchParams<{ id: string; attachmentId: string }>()
  return <AttachmentScreen projectId={id} attachmentId={attachmentId} />
}
