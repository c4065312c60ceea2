import { useLocalSearchParams } from 'expo-router'

import { EditBookingScreen } from '@/features/bookings/editor/EditBookingScreen'

export default function EditBookingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditBookingScreen bookingId={id} />
}
