import { router } from 'expo-router'
import { View } from 'react-native'

import type { Expense } from '@/api/generated'
import { Badge, ListItem, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { calculateCost } from './expenseAmounts'
import { describeQuantity, EXPENSE_KINDS, getExpenseTitle } from './expenseText'

type Props = { expense: Expense; isInvoiced: boolean }

export function ExpenseRow({ expense, isInvoiced }: Props) {
  const format = useFormatters()
  const details = [
    format.formatDate(expense.date, 'short'),
    describeQuantity(expense, format),
    expense.receipt_media_id && 'Receipt',
  ]

  return (
    <ListItem
      icon={EXPENSE_KINDS[expense.kind].icon}
      title={getExpenseTitle(expense)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View className="ml-auto items-end gap-1">
          <Text variant="bodyStrong">{format.formatMoney(calculateCost(expense))}</Text>
          {isInvoiced && <Badge tone="success" label="Invoiced" />}
          {!isInvoiced && expense.is_billable && <Badge tone="warning" label="To bill" />}
        </View>
      }
      showChevron={false}
      onPress={() => router.push(`/expenses/${expense.id}`)}
    />
  )
}
