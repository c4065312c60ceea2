import { useLocalSearchParams } from 'expo-router'

import { RepeatScreen } from '@/features/series/RepeatScreen'

export default function RepeatRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <RepeatScreen bookingId={id} />
}
