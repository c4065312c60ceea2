import { useState } from 'react'
import { View } from 'react-native'

import { useBusiness } from '@/api/business'
import { useExpensesInRangeQuery } from '@/api/expenses'
import type { Expense } from '@/api/generated'
import {
  Card,
  Divider,
  EmptyState,
  IconButton,
  ListItem,
  Metric,
  QueryBoundary,
  ScreenLayout,
  ScreenList,
  Text,
  useSheetState,
} from '@/components'
import { formatShortMoney } from '@/formatting/money'
import { addDaysToDate, addMonthsToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { calculatePrice, sumCosts } from './expenseAmounts'
import { ExpenseRow } from './ExpenseRow'
import { DISTANCE_UNIT_NAMES } from './expenseText'
import { MileageRateSheet } from './MileageRateSheet'
import { openNewExpense } from './openNewExpense'

export function ExpenseListScreen() {
  const format = useFormatters()
  const [firstDate, setFirstDate] = useState(`${format.getToday().slice(0, 7)}-01`)
  const lastDate = addDaysToDate(addMonthsToDate(firstDate, 1), -1)
  const expensesQuery = useExpensesInRangeQuery(firstDate, lastDate)

  return (
    <ScreenLayout
      title="Expenses"
      navigation="back"
      body="fixed"
      actions={
        <IconButton
          variant="accent"
          icon="add"
          label="New expense"
          onPress={() => openNewExpense()}
        />
      }
      headerContent={
        <View className="flex-row items-center gap-3">
          <Text variant="title3" color="onPrimary" aria-live="polite" className="flex-1">
            {format.formatDate(firstDate, 'monthYear')}
          </Text>
          <IconButton
            variant="inverse"
            icon="chevron-back"
            label="Previous month"
            onPress={() => setFirstDate(addMonthsToDate(firstDate, -1))}
          />
          <IconButton
            variant="inverse"
            icon="chevron-forward"
            label="Next month"
            onPress={() => setFirstDate(addMonthsToDate(firstDate, 1))}
          />
        </View>
      }
    >
      <QueryBoundary query={expensesQuery}>
        {(expenses) => (
          <ScreenList
            grouped
            data={expenses}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ExpenseRow expense={item} isInvoiced={item.invoice_id !== null} />
            )}
            onRefresh={expensesQuery.refetch}
            ListHeaderComponent={<MonthSummary expenses={expenses} />}
            ListEmptyComponent={
              <EmptyState
                compact
                motif="money"
                title={`Nothing in ${format.formatDate(firstDate, 'month')}`}
                message="Log mileage, parking and materials as you go, with a photo of the receipt."
                action={{ label: 'Add an expense', icon: 'add', onPress: () => openNewExpense() }}
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function MonthSummary({ expenses }: { expenses: Expense[] }) {
  const format = useFormatters()
  const business = useBusiness()
  const rateSheet = useSheetState<null>()
  const unit = business.distance_unit
  const distance = expenses
    .filter(({ kind, distance_unit }) => kind === 'mileage' && distance_unit === unit)
    .reduce((sum, { qty }) => sum + Number(qty), 0)
  const unbilledCents = expenses
    .filter(({ is_billable, invoice_id }) => is_billable && invoice_id === null)
    .reduce((sum, expense) => sum + calculatePrice(expense), 0)

  return (
    <Card padded={false} className="mb-3 px-4">
      <View className="flex-row py-4">
        <Metric value={formatShortMoney(sumCosts(expenses), format.moneyFormat)} label="Spent" />
        <Divider vertical />

        <Metric value={formatShortMoney(unbilledCents, format.moneyFormat)} label="To bill" />
      </View>
      <Divider />
      <ListItem
        title="Mileage rate"
        subtitle={`${Math.round(distance).toLocaleString(format.locale)} ${unit} driven`}
        value={`${format.formatMoney(business.mileage_rate_cents)} a ${DISTANCE_UNIT_NAMES[unit]}`}
        onPress={() => rateSheet.open(null)}
      />
      <MileageRateSheet key={rateSheet.key} visible={rateSheet.visible} onClose={rateSheet.close} />
    </Card>
  )
}
