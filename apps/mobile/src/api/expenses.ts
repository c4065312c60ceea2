import { toEpochMs } from '@/formatting/time'
import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getExpense,
  listExpenses,
  type Expense,
  type ExpenseCreate,
  type ExpenseUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

/** The server takes the omitted `date` and `distance_unit` from the business. */
export type ExpenseValues = ExpenseCreate & Pick<Expense, 'date' | 'distance_unit'>

// `invoice_id` follows the documents.
const EXPENSE_RESOURCE = { resourceType: 'expenses', invalidatedBy: ['documents'] }

/** A new expense with the server's defaults. */
export function buildExpense(values: ExpenseValues): Expense {
  return {
    booking_id: null,
    project_id: null,
    receipt_media_id: null,
    invoice_id: null,
    kind: 'other',
    description: '',
    qty: '1',
    markup_percent: 0,
    is_billable: false,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

function compareNewestFirst(left: Expense, right: Expense): number {
  return (
    right.date.localeCompare(left.date) || toEpochMs(right.created_at) - toEpochMs(left.created_at)
  )
}

export function useBookingExpensesQuery(bookingId: string | undefined) {
  return useListQuery({
    ...EXPENSE_RESOURCE,
    params: { booking_id: bookingId },
    fetchPage: (page) => listExpenses({ query: { booking_id: bookingId, ...page } }),
    filter: (expense) => expense.booking_id === bookingId,
    compare: compareNewestFirst,
    enabled: Boolean(bookingId),
  })
}

/** The project's own expenses, and those of its bookings, which `bookingIds` lists. */
export function useProjectExpensesQuery(projectId: string, bookingIds: string[]) {
  return useListQuery({
    ...EXPENSE_RESOURCE,
    params: { project_id: projectId, bookingIds },
    fetchPage: (page) => listExpenses({ query: { project_id: projectId, ...page } }),
    filter: ({ project_id, booking_id }) =>
      project_id === projectId || bookingIds.some((id) => id === booking_id),
    compare: compareNewestFirst,
  })
}

/** Both dates are inclusive. */
export function useExpensesInRangeQuery(start_date: string, end_date: string) {
  return useListQuery({
    ...EXPENSE_RESOURCE,
    params: { start_date, end_date },
    fetchPage: (page) => listExpenses({ query: { start_date, end_date, ...page } }),
    filter: ({ date }) => start_date <= date && date <= end_date,
    compare: compareNewestFirst,
  })
}

export function useExpenseQuery(id: string | undefined) {
  return useRecordQuery({
    ...EXPENSE_RESOURCE,
    id,
    fetchRecord: (expense_id) => getExpense({ path: { expense_id } }),
  })
}

export function useExpenseEdits() {
  const edits = useRecordEdits<Expense, ExpenseCreate, ExpenseUpdate>('expenses', '/expenses')
  return {
    createExpense(values: ExpenseValues) {
      edits.create({ body: values, record: buildExpense(values), label: 'Add an expense' })
    },
    updateExpense(expense: Expense, patch: ExpenseUpdate) {
      edits.update({ id: expense.id, baseRecord: expense, patch, label: 'Edit an expense' })
    },
    deleteExpense(expense: Expense) {
      edits.remove({ id: expense.id, label: 'Delete an expense' })
    },
  }
}
