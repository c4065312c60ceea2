import { useLocalSearchParams } from 'expo-router'

import { BillProjectExpensesScreen } from '@/features/expenses/BillProjectExpensesScreen'

export default function BillProjectExpensesRoute() {
  return <BillProjectExpensesScreen params={useLocalSearchParams()} />
}
