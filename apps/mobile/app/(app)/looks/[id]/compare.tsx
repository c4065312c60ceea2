import { useLocalSearchParams } from 'expo-router'

import { CompareScreen } from '@/features/continuity/CompareScreen'

export default function CompareRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <CompareScreen lookId={id} />
}
