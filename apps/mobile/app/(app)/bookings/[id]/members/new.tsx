import { useLocalSearchParams } from 'expo-router'

import { NewMemberScreen } from '@/features/party/MemberEditorScreen'

export default function NewMemberRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <NewMemberScreen bookingId={id} />
}
