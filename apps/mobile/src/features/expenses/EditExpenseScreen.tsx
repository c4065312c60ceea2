import { useFormatters } from '@/formatting/useFormatters'
import { describeWork } from '@/features/bookings/bookingText'
import { router } from 'expo-router'

import { useBookingQuery } from '@/api/bookings'
import { useBookingDocumentsQuery } from '@/api/documents'
import { useExpenseEdits, useExpenseQuery } from '@/api/expenses'
import type { Expense } from '@/api/generated'
import { Banner, FormSkeleton, ListCard, ListItem } from '@/components'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'
import { diffValues } from '@/offline/patches'

import { findInvoiceId } from './expenseAmounts'
import { ExpenseForm } from './ExpenseForm'
import { expenseFormSchema, toExpenseFormValues } from './expenseFormValues'

type Props = { expenseId: string }

export function EditExpenseScreen({ expenseId }: Props) {
  const expenseQuery = useExpenseQuery(expenseId)

  if (expenseQuery.data) return <EditExpenseForm expense={expenseQuery.data} />
  return (
    <RecordFallbackScreen
      query={expenseQuery}
      navigation="close"
      navigationTitle="Expense"
      notFound={{ motif: 'money', title: 'This expense was deleted' }}
      skeleton={<FormSkeleton />}
    />
  )
}

function EditExpenseForm({ expense }: { expense: Expense }) {
  const format = useFormatters()
  const { updateExpense, deleteExpense } = useExpenseEdits()
  const bookingId = expense.booking_id ?? undefined
  const booking = useBookingQuery(bookingId).data
  const invoiceId = findInvoiceId(expense, useBookingDocumentsQuery(bookingId).data ?? [])

  return (
    <ExpenseForm
      title="Expense"
      values={toExpenseFormValues(expense)}
      distanceUnit={expense.distance_unit}
      hasJob={expense.booking_id !== null || expense.project_id !== null || expense.is_billable}
      header={
        <>
          {invoiceId !== null && (
            <Banner
              tone="info"
              icon="receipt-outline"
              title="Already on an invoice"
              message="Changes here don’t change the invoice."
              onPress={() => router.push(`/documents/${invoiceId}`)}
            />
          )}
          {booking && (
            <ListCard>
              <ListItem
                icon="calendar-outline"
                title={booking.client.name}
                subtitle={`${format.formatDate(booking.start_at, 'short')} · ${describeWork(booking)}`}
                onPress={() => router.push(`/bookings/${booking.id}`)}
              />
            </ListCard>
          )}
        </>
      }
      onSave={(body, initialValues) =>
        updateExpense(expense, diffValues(expenseFormSchema.parse(initialValues), body))
      }
      onDelete={invoiceId === null ? () => deleteExpense(expense) : undefined}
    />
  )
}
