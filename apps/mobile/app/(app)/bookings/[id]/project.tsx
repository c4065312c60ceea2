import { useLocalSearchParams } from 'expo-router'

import { ChooseProjectScreen } from '@/features/projects/ChooseProjectScreen'

export default function ChooseProjectRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ChooseProjectScreen bookingId={id} />
}
