import { router } from 'expo-router'

import { useBookingEdits } from '@/api/bookings'
import { useBookingDocumentsQuery } from '@/api/documents'
import { calculateLineAmount } from '@/api/documentTotals'
import type { Booking, Project, Rates } from '@/api/generated'
import { findSourceInvoice } from '@/api/lineSources'
import { useProjectEdits } from '@/api/projects'
import {
  Alert,
  Card,
  Divider,
  ListCard,
  ListItem,
  SectionHeader,
  SummaryRow,
  Switch,
} from '@/components'
import { getDefaultProjectTitle } from '@/features/projects/projectText'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'

import { findBookingInvoice, sumLines } from '../billing/dayLines'
import { calculateCancellationFee, calculateDayPrice, isCalledOff } from '../dayPrice'
import { listDayCharges } from '../dayText'
import { getTimesSoFar, isUnderWay } from '../dayTimes'

type Props = { booking: Booking; project: Project | undefined }
type RatedProps = { booking: Booking; rates: Rates }

export function DayRatesSection({ booking, project }: Props) {
  const { createProject } = useProjectEdits()
  const { updateBooking } = useBookingEdits()
  const rates = project?.rates

  /** Rates belong to a project, so a day without one gets its own. */
  function openRates() {
    let projectId = booking.project_id
    if (!projectId) {
      const title = booking.title || getDefaultProjectTitle('production', booking.client.name)
      projectId = createProject({ kind: 'production', client_id: booking.client_id, title })
      updateBooking(booking, { project_id: projectId })
    }
    router.push(`/projects/${projectId}/rates`)
  }

  if (isCalledOff(booking))
    return rates ? <CancellationFee booking={booking} rates={rates} /> : null
  if (booking.project_id && !project) return null
  if (!rates) {
    return (
      <ListCard>
        <ListItem
          icon="pricetags-outline"
          title="Add rates"
          subtitle="Price the day, and count its overtime"
          onPress={openRates}
        />
      </ListCard>
    )
  }
  return (
    <>
      <SectionHeader
        title="Rates"
        action={{ label: 'Edit', accessibilityLabel: 'Edit rates', onPress: openRates }}
      />
      <ChargesCard booking={booking} rates={rates} />
    </>
  )
}

function getTotalLabel(day: Booking): string {
  if (isUnderWay(day)) return 'So far, before tax'
  return day.status === 'completed' ? 'Total before tax' : 'Estimate before tax'
}

function ChargesCard({ booking, rates }: RatedProps) {
  const format = useFormatters()
  const price = calculateDayPrice(booking, rates, getTimesSoFar(booking, useNow()))
  const documents = useBookingDocumentsQuery(booking.id).data ?? []
  const invoice = findSourceInvoice(documents, 'booking', booking.id)
  const invoicedLines = invoice?.line_items.filter(({ source_id }) => source_id === booking.id)
  const uninvoicedCents = invoicedLines ? price.totalCents - sumLines(invoicedLines) : 0

  return (
    <>
      <Card testID="day-charges">
        {listDayCharges(price, rates, format).map((charge, index) => (
          <SummaryRow
            key={index}
            label={charge.label}
            detail={charge.detail}
            value={format.formatMoney(calculateLineAmount(charge))}
          />
        ))}
        <Divider className="my-2" />
        <SummaryRow
          variant="total"
          label={getTotalLabel(booking)}
          value={format.formatMoney(price.totalCents)}
        />
      </Card>
      {invoice && uninvoicedCents > 0 && (
        <Alert
          tone="warning"
          message={`This day now comes to ${format.formatMoney(uninvoicedCents)} more than its lines on ${invoice.number || 'the invoice'}.`}
          action={{ label: 'View', onPress: () => router.push(`/documents/${invoice.id}`) }}
        />
      )}
    </>
  )
}

function CancellationFee({ booking, rates }: RatedProps) {
  const format = useFormatters()
  const { updateBooking } = useBookingEdits()
  const invoice = findBookingInvoice(booking, useBookingDocumentsQuery(booking.id).data ?? [])
  const feeCents = calculateCancellationFee(booking, rates)
  if (feeCents === 0 || invoice) return null

  return (
    <>
      <SectionHeader title="Cancellation fee" />
      <ListCard>
        <Switch
          label={`Charge ${format.formatMoney(feeCents)}`}
          subtitle={`${rates.cancellation_fee_percent}% of the rate, with under ${rates.cancellation_notice_h} h of notice`}
          value={!booking.is_fee_waived}
          onChange={(isCharged) => updateBooking(booking, { is_fee_waived: !isCharged })}
        />
      </ListCard>
    </>
  )
}
