import { useLocalSearchParams } from 'expo-router'

import { LookScreen } from '@/features/looks/detail/LookScreen'

export default function LookRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <LookScreen lookId={id} />
}
