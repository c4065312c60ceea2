import { useLocalSearchParams } from 'expo-router'

import { NewLookScreen } from '@/features/looks/editor/NewLookScreen'

export default function NewLookRoute() {
  const { id, memberId } = useLocalSearchParams<{ id: string; memberId?: string }>()
  return <NewLookScreen bookingId={id} memberId={memberId} />
}
