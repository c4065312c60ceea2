import { useLocalSearchParams } from 'expo-router'

import { EditExpenseScreen } from '@/features/expenses/EditExpenseScreen'

export default function EditExpenseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditExpenseScreen expenseId={id} />
}
