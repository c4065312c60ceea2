import { isLocked } from '@/api/documentChanges'
import { useBookingDocumentsQuery, useDocumentEdits } from '@/api/documents'
import type { Booking } from '@/api/generated'
import { useConfirm } from '@/components'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

const DAY_MS = 86_400_000

/** Returns a function that offers to move the booking's due dates by as many days as it moved. */
export function useDueDateOffer(booking: Booking) {
  const format = useFormatters()
  const confirm = useConfirm()
  const isPartOfJob = booking.project_id !== null || booking.kind === 'party'
  const documents = useBookingDocumentsQuery(isPartOfJob ? booking.id : undefined).data ?? []
  const { updateDocument } = useDocumentEdits()
  const getDateMs = (instant: string) => Date.parse(format.toWallClock(instant).date)

  return async (startAt: string) => {
    const dayCount = (getDateMs(startAt) - getDateMs(booking.start_at)) / DAY_MS
    const moves = documents.flatMap((document) =>
      document.due_date && !isLocked(document)
        ? [
            {
              document,
              oldDate: document.due_date,
              newDate: addDaysToDate(document.due_date, dayCount),
            },
          ]
        : [],
    )
    if (dayCount === 0 || moves.length === 0) return

    const lines = moves.map(
      ({ document, oldDate, newDate }) =>
        `${document.number || 'Draft'}: ${format.formatDate(oldDate)} becomes ${format.formatDate(newDate)}`,
    )
    const isConfirmed = await confirm({
      title: 'Move the due dates too?',
      message: ['Payments and paperwork stay with the booking.', ...lines].join('\n'),
      confirmLabel: 'Move due dates',
      cancelLabel: 'Keep them',
    })
    if (!isConfirmed) return
    for (const { document, newDate } of moves) {
      updateDocument(document, { due_date: newDate, net_days: null })
    }
  }
}
