import { useLocalSearchParams } from 'expo-router'

import { NewExpenseScreen } from '@/features/expenses/NewExpenseScreen'

export default function NewExpenseRoute() {
  return <NewExpenseScreen params={useLocalSearchParams()} />
}
