import { router } from 'expo-router'
import { useState } from 'react'

import type { DocumentType } from '@/api/documents'
import type { Booking, Project } from '@/api/generated'
import {
  BottomSheet,
  Button,
  Checkbox,
  EmptyState,
  ListCard,
  ListSkeleton,
  SegmentedControl,
  SummaryRow,
  Text,
  type Option,
} from '@/components'
import { describeStatus, describeWork } from '@/features/bookings/bookingText'
import { listUnbilledLines } from '@/features/expenses/expenseAmounts'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { isCalledOff } from '../dayPrice'
import { findBookingInvoice, listOpenLines, sumLines } from './dayLines'
import { useCreateProjectDocument } from './useCreateProjectDocument'
import { useProjectRecords } from './useProjectRecords'

const TYPE_OPTIONS: Option<DocumentType>[] = [
  { value: 'invoice', label: 'Invoice' },
  { value: 'quote', label: 'Quote' },
]

function isOver(booking: Booking): boolean {
  return booking.status === 'completed' || isCalledOff(booking)
}

function describeBasis(booking: Booking): string {
  if (isCalledOff(booking)) return 'Cancellation fee'
  const work = describeWork(booking)
  return isOver(booking) ? work : `${work} · ${describeStatus(booking)}`
}

type Props = { project: Project; visible: boolean; onClose: () => void }

/** Drafts one invoice or quote for the chosen days and their expenses. */
export function BillDaysSheet({ project, visible, onClose }: Props) {
  const format = useFormatters()
  const createDocument = useCreateProjectDocument(project)
  const { bookings, documents, expenses, isLoading } = useProjectRecords(project.id)
  const [chosenType, setChosenType] = useState<DocumentType | null>(null)
  // The artist's changes to the default selection, by booking id.
  const [choices, setChoices] = useState<Record<string, boolean>>({})
  const [includesExpenses, setIncludesExpenses] = useState(true)

  const rows = bookings.map((booking) => ({
    booking,
    invoice: findBookingInvoice(booking, documents),
    lines: listOpenLines(booking, project, documents, format),
  }))
  const openRows = rows.filter(({ lines }) => lines.length > 0)
  const hasFinishedDay = openRows.some(({ booking }) => isOver(booking))
  const hasOnlyRequests = openRows.every(({ booking }) => booking.status === 'requested')
  const type = chosenType ?? (hasOnlyRequests ? 'quote' : 'invoice')

  function isChosen(booking: Booking): boolean {
    const isDue = hasFinishedDay ? isOver(booking) : booking.status !== 'requested'
    return choices[booking.id] ?? (type === 'quote' ? !isCalledOff(booking) : isDue)
  }

  const chosenRows = openRows.filter(({ booking }) => isChosen(booking))
  const skippedIds = openRows
    .filter((row) => !chosenRows.includes(row))
    .map((row) => row.booking.id)
  const expenseLines = listUnbilledLines(
    expenses.filter(({ booking_id }) => !booking_id || !skippedIds.includes(booking_id)),
    documents,
  )
  const lines = [
    ...chosenRows.flatMap((row) => row.lines),
    ...(includesExpenses ? expenseLines : []),
  ]
  const [firstBooking, ...otherBookings] = chosenRows.map(({ booking }) => booking)

  function createDraft() {
    if (!firstBooking) return
    const documentId = createDocument(type, [firstBooking, ...otherBookings], lines)
    onClose()
    router.push(`/documents/${documentId}`)
  }

  function renderRow({ booking, invoice, lines: rowLines }: (typeof rows)[number]) {
    if (!invoice && rowLines.length === 0) return null
    return (
      <Checkbox
        key={booking.id}
        label={format.formatDate(booking.start_at, 'weekday')}
        subtitle={invoice ? `On ${invoice.number || 'a new invoice'}` : describeBasis(booking)}
        checked={!invoice && isChosen(booking)}
        disabled={Boolean(invoice)}
        trailing={!invoice && <Amount cents={sumLines(rowLines)} />}
        onChange={(checked) => setChoices({ ...choices, [booking.id]: checked })}
      />
    )
  }

  const hasOpenRows = !isLoading && openRows.length > 0
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Choose the days"
      footer={
        hasOpenRows && (
          <>
            <SummaryRow
              variant="total"
              label="Total before tax"
              value={format.formatMoney(sumLines(lines))}
            />
            <Button label={`Create ${type}`} disabled={!firstBooking} onPress={createDraft} />
          </>
        )
      }
    >
      {isLoading && <ListSkeleton rowCount={2} />}
      {!isLoading && openRows.length === 0 && (
        <EmptyState
          compact
          motif="done"
          title="No days left to bill"
          message={
            project.rates
              ? 'Every day is on an invoice.'
              : 'Add rates to this job to price its days.'
          }
        />
      )}
      {hasOpenRows && (
        <>
          <SegmentedControl
            accessibilityLabel="Document type"
            options={TYPE_OPTIONS}
            value={type}
            onChange={setChosenType}
          />
          <ListCard>
            {rows.map(renderRow)}
            {expenseLines.length > 0 && (
              <Checkbox
                label="Materials and expenses"
                subtitle={formatCount(expenseLines.length, 'item')}
                checked={includesExpenses}
                trailing={<Amount cents={sumLines(expenseLines)} />}
                onChange={setIncludesExpenses}
              />
            )}
          </ListCard>
          {chosenRows.some(({ booking }) => !isOver(booking)) && (
            <Text variant="small" color="textSecondary">
              A day that hasn’t wrapped is priced at its planned hours.
            </Text>
          )}
        </>
      )}
    </BottomSheet>
  )
}

function Amount({ cents }: { cents: number }) {
  return (
    <Text variant="label" weight="medium">
      {useFormatters().formatMoney(cents)}
    </Text>
  )
}
