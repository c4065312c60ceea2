import { useLocalSearchParams } from 'expo-router'

import { BookingDetailScreen } from '@/features/bookings/detail/BookingDetailScreen'

export default function BookingDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <BookingDetailScreen bookingId={id} />
}
