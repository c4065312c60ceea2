import { router } from 'expo-router'

import type { Booking } from '@/api/generated'
import { Card, Divider, SectionHeader, SummaryRow } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { groupItems, listCharges, sumPrices } from '../bookingText'

type Props = { booking: Booking }

export function ServicesSection({ booking }: Props) {
  const format = useFormatters()
  const groups = groupItems(listCharges(booking))
  const pricedGroups = groups.filter(({ totalCents }) => totalCents !== null)
  if (groups.length === 0) return null

  return (
    <>
      <SectionHeader
        title="Services"
        action={{
          label: 'Edit',
          accessibilityLabel: 'Edit services',
          onPress: () => router.push(`/bookings/${booking.id}/edit`),
        }}
      />
      <Card>
        {groups.map(({ label, totalCents }, index) => (
          <SummaryRow
            key={index}
            label={label}
            value={totalCents === null ? 'By quote' : format.formatMoney(totalCents)}
          />
        ))}
        {pricedGroups.length > 0 && (
          <>
            <Divider className="my-2" />
            <SummaryRow
              variant="total"
              label={pricedGroups.length < groups.length ? 'Priced so far' : 'Total before tax'}
              value={format.formatMoney(sumPrices(listCharges(booking)))}
            />
          </>
        )}
      </Card>
    </>
  )
}
