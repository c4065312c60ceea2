import { useLocalSearchParams } from 'expo-router'

import { PlanDaysScreen } from '@/features/productions/planning/PlanDaysScreen'

export default function PlanDaysRoute() {
  return <PlanDaysScreen params={useLocalSearchParams()} />
}
