import { useLocalSearchParams } from 'expo-router'

import { MemberScreen } from '@/features/party/MemberScreen'

export default function MemberRoute() {
  const { id, memberId } = useLocalSearchParams<{ id: string; memberId: string }>()
  return <MemberScreen bookingId={id} memberId={memberId} />
}
