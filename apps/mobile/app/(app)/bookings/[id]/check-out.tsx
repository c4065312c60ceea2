import { useLocalSearchParams } from 'expo-router'

import { CheckOutScreen } from '@/features/checkOut/CheckOutScreen'

export default function CheckOutRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <CheckOutScreen bookingId={id} />
}
