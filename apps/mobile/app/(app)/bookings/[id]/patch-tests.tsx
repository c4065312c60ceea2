import { useLocalSearchParams } from 'expo-router'

import { BookingPatchTestsScreen } from '@/features/patchTests/BookingPatchTestsScreen'

export default function BookingPatchTestsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <BookingPatchTestsScreen bookingId={id} />
}
