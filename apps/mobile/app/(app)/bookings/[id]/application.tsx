import { useLocalSearchParams } from 'expo-router'

import { ApplicationPlanScreen } from '@/features/continuity/ApplicationPlanScreen'

export default function ApplicationPlanRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ApplicationPlanScreen bookingId={id} />
}
