import { useLocalSearchParams } from 'expo-router'

import { ContinuityScreen } from '@/features/continuity/ContinuityScreen'

export default function ContinuityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ContinuityScreen projectId={id} />
}
