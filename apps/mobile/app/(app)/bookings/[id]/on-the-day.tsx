import { useLocalSearchParams } from 'expo-router'

import { OnTheDayScreen } from '@/features/timeline/OnTheDayScreen'

export default function OnTheDayRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <OnTheDayScreen bookingId={id} />
}
