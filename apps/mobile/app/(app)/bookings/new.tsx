import { useLocalSearchParams } from 'expo-router'

import { NewBookingScreen } from '@/features/bookings/editor/NewBookingScreen'

export default function NewBookingRoute() {
  return <NewBookingScreen params={useLocalSearchParams()} />
}
