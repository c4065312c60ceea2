import { router } from 'expo-router'

import { hasErrorCode } from '@/api/ApiError'
import { useBookingQuery } from '@/api/bookings'
import { useBookingDocumentsQuery } from '@/api/documents'
import { useExpenseEdits, useExpenseQuery } from '@/api/expenses'
import type { Expense } from '@/api/generated'
import {
  Banner,
  EmptyState,
  FormSkeleton,
  ListCard,
  navigateBack,
  QueryBoundary,
  ScreenLayout,
} from '@/components'
import { BookingRow } from '@/features/bookings/BookingRow'
import { diffValues } from '@/offline/patches'

import { findInvoiceId } from './expenseAmounts'
import { ExpenseForm } from './ExpenseForm'
import { expenseFormSchema, toExpenseFormValues } from './expenseFormValues'

type Props = { expenseId: string }

export function EditExpenseScreen({ expenseId }: Props) {
  const expenseQuery = useExpenseQuery(expenseId)

  if (expenseQuery.data) return <EditExpenseForm expense={expenseQuery.data} />
  return (
    <ScreenLayout navigation="close" navigationTitle="Expense">
      {hasErrorCode(expenseQuery.error, 'not_found') ? (
        <EmptyState
          motif="money"
          title="This expense was deleted"
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary query={expenseQuery} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryBoundary>
      )}
    </ScreenLayout>
  )
}

function EditExpenseForm({ expense }: { expense: Expense }) {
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
              <BookingRow booking={booking} showDate />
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
