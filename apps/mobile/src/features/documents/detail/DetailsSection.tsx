import { router } from 'expo-router'

import { useBookingQuery } from '@/api/bookings'
import { useDocumentQuery } from '@/api/documents'
import type { Document } from '@/api/generated'
import { Avatar, Card, ListCard, ListItem, SectionHeader, SummaryRow } from '@/components'
import { describeWork } from '@/features/bookings/bookingText'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

import { DocumentRow } from '../DocumentRow'
import { describeNetDays } from '../documentText'

function listFacts(document: Document, format: Formatters): [string, string][] {
  const formatDate = (date: string | null) => date && format.formatDate(date, 'full')
  const formatInstant = (instant: string | null) => instant && format.formatDateTime(instant)
  const facts: [string, string | null][] = [
    ['Issued', formatDate(document.issue_date)],
    ['Valid until', formatDate(document.expiry_date)],
    ['Terms', document.net_days === null ? null : describeNetDays(document.net_days)],
    ['Due', formatDate(document.due_date)],
    ['PO number', document.po_number],
    ['Bill to', [document.bill_to_name, document.bill_to_address].filter(Boolean).join('\n')],
    ['Sent', formatInstant(document.sent_at)],
    ['Viewed', formatInstant(document.viewed_at)],
    [document.status === 'declined' ? 'Declined' : 'Accepted', formatInstant(document.answered_at)],
    ['Voided', formatInstant(document.voided_at)],
  ]
  return facts.filter((fact): fact is [string, string] => Boolean(fact[1]))
}

type Props = { document: Document }

export function DetailsSection({ document }: Props) {
  const facts = listFacts(document, useFormatters())
  const linkedDocument = useDocumentQuery(
    document.quote_id ?? document.invoice_id ?? undefined,
  ).data
  const { client } = document

  return (
    <>
      <SectionHeader title="Details" />
      {facts.length > 0 && (
        <Card className="gap-1">
          {facts.map(([label, value]) => (
            <SummaryRow key={label} variant="muted" label={label} value={value} />
          ))}
        </Card>
      )}
      <ListCard>
        <ListItem
          leading={<Avatar name={client.name} size={36} />}
          title={client.name}
          subtitle={client.email}
          onPress={() => router.push(`/clients/${client.id}`)}
        />
        {document.booking_ids.map((bookingId) => (
          <LinkedBookingRow key={bookingId} bookingId={bookingId} />
        ))}
        {linkedDocument && <DocumentRow document={linkedDocument} hideClient />}
      </ListCard>
    </>
  )
}

function LinkedBookingRow({ bookingId }: { bookingId: string }) {
  const format = useFormatters()
  const booking = useBookingQuery(bookingId).data
  return (
    <ListItem
      icon="calendar-outline"
      title={booking ? describeWork(booking) : 'Booking'}
      subtitle={booking && format.formatDateTime(booking.start_at)}
      onPress={() => router.push(`/bookings/${bookingId}`)}
    />
  )
}
