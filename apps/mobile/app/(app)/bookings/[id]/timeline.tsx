import { useLocalSearchParams } from 'expo-router'

import { TimelineScreen } from '@/features/timeline/TimelineScreen'

export default function TimelineRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <TimelineScreen bookingId={id} />
}
