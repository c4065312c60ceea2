import { useLocalSearchParams } from 'expo-router'

import { MoneyScreen } from '@/features/money/MoneyScreen'

export default function MoneyRoute() {
  return <MoneyScreen params={useLocalSearchParams<{ section?: string; filter?: string }>()} />
}
