import { useProjectDocumentsQuery } from '@/api/documents'
import { useProjectExpensesQuery } from '@/api/expenses'
import { useProjectBookingsQuery } from '@/api/projects'

/** Offline, a list that was never loaded holds what the other cached lists know. */
export function useProjectRecords(projectId: string) {
  const bookingsQuery = useProjectBookingsQuery(projectId)
  const bookings = bookingsQuery.data ?? []
  const bookingIds = bookings.map(({ id }) => id)
  const documentsQuery = useProjectDocumentsQuery(projectId, bookingIds)
  const expensesQuery = useProjectExpensesQuery(projectId, bookingIds)

  return {
    bookings,
    documents: documentsQuery.data ?? [],
    expenses: expensesQuery.data ?? [],
    isLoading: [bookingsQuery, documentsQuery, expensesQuery].some(
      ({ isPending, isFetching }) => isPending && isFetching,
    ),
  }
}
