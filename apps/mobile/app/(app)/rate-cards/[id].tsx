import { useLocalSearchParams } from 'expo-router'

import { EditRateCardScreen } from '@/features/rateCards/EditRateCardScreen'

export default function EditRateCardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditRateCardScreen rateCardId={id} />
}
