import { router } from 'expo-router'

import {
  useBookingDocumentsQuery,
  useClientDocumentsQuery,
  type DocumentType,
} from '@/api/documents'
import { useBookingExpensesQuery, useProjectExpensesQuery } from '@/api/expenses'
import type { Booking, Document, Expense, Project } from '@/api/generated'
import { useProjectBookingsQuery } from '@/api/projects'
import { ListCard, ListItem, SectionHeader } from '@/components'
import { openNewDocument } from '@/features/documents/openNewDocument'
import { useFormatters } from '@/formatting/useFormatters'

import { BillExpensesButton } from './BillExpensesButton'
import { findInvoiceId, listUnbilledLines, sumCosts } from './expenseAmounts'
import { ExpenseRow } from './ExpenseRow'
import { openNewExpense } from './openNewExpense'

type Props = { booking: Booking } | { project: Project }

export function ExpensesSection(props: Props) {
  return 'booking' in props ? <BookingExpenses {...props} /> : <ProjectExpenses {...props} />
}

/** A studio booking has no section until it has an expense. */
function BookingExpenses({ booking }: { booking: Booking }) {
  const expenses = useBookingExpensesQuery(booking.id).data ?? []
  const documents = useBookingDocumentsQuery(booking.id).data ?? []
  const isInStudio = booking.location_type === 'studio'
  if (isInStudio && expenses.length === 0) return null

  return (
    <JobExpenses
      title="Expenses"
      addLabel={isInStudio ? 'Add an expense' : 'Add mileage or an expense'}
      expenses={expenses}
      documents={documents}
      onAdd={() =>
        openNewExpense({ booking_id: booking.id, kind: isInStudio ? 'other' : 'mileage' })
      }
      onNewDocument={(type) => openNewDocument(type, { booking_id: booking.id })}
    />
  )
}

function ProjectExpenses({ project }: { project: Project }) {
  const bookingIds = (useProjectBookingsQuery(project.id).data ?? []).map(({ id }) => id)
  const expenses = useProjectExpensesQuery(project.id, bookingIds).data ?? []
  const documents = useClientDocumentsQuery(project.payer_id ?? project.client_id).data ?? []

  return (
    <JobExpenses
      title="Materials and expenses"
      addLabel="Add materials or an expense"
      expenses={expenses}
      documents={documents.filter(({ booking_ids }) =>
        booking_ids.some((id) => bookingIds.includes(id)),
      )}
      onAdd={() => openNewExpense({ project_id: project.id, kind: 'materials' })}
      onNewDocument={(type) =>
        router.push({ pathname: '/expenses/bill', params: { project_id: project.id, type } })
      }
    />
  )
}

type JobExpensesProps = {
  title: string
  addLabel: string
  expenses: Expense[]
  documents: Document[]
  onAdd: () => void
  onNewDocument: (type: DocumentType) => void
}

function JobExpenses(props: JobExpensesProps) {
  const { title, addLabel, expenses, documents, onAdd, onNewDocument } = props
  const format = useFormatters()
  const unbilledLines = listUnbilledLines(expenses, documents)

  return (
    <>
      <SectionHeader
        title={title}
        detail={expenses.length > 0 ? `${format.formatMoney(sumCosts(expenses))} spent` : undefined}
      />
      <ListCard>
        {expenses.map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            isInvoiced={findInvoiceId(expense, documents) !== null}
          />
        ))}
        <ListItem
          icon="add"
          title={addLabel}
          titleColor="primary"
          showChevron={false}
          onPress={onAdd}
        />
      </ListCard>
      {unbilledLines.length > 0 && (
        <BillExpensesButton
          lines={unbilledLines}
          documents={documents}
          onNewDocument={onNewDocument}
        />
      )}
    </>
  )
}
