import { router } from 'expo-router'

import type { Expense } from '@/api/generated'

type Origin = { booking_id?: string; project_id?: string; kind?: Expense['kind'] }

export function openNewExpense(origin: Origin = {}): void {
  router.push({ pathname: '/expenses/new', params: origin })
}
