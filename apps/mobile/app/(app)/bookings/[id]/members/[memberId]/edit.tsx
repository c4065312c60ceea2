import { useLocalSearchParams } from 'expo-router'

import { EditMemberScreen } from '@/features/party/MemberEditorScreen'

export default function EditMemberRoute() {
  const { id, memberId } = useLocalSearchParams<{ id: string; memberId: string }>()
  return <EditMemberScreen bookingId={id} memberId={memberId} />
}
