import { useLocalSearchParams } from 'expo-router'

import { RescheduleScreen } from '@/features/bookings/editor/RescheduleScreen'

export default function RescheduleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <RescheduleScreen bookingId={id} />
}
