import type { Booking } from '@/api/generated'
import { Card, SectionHeader, SummaryRow } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { booking: Booking }

export function ActivitySection({ booking }: Props) {
  const format = useFormatters()
  const events = [
    {
      label: booking.source === 'page' ? 'Booked on your page' : 'Added by you',
      instant: booking.created_at,
    },
    { label: 'Check-in', instant: booking.checked_in_at },
    { label: 'Check-out', instant: booking.checked_out_at },
  ]

  return (
    <>
      <SectionHeader title="Activity" />
      <Card>
        {events.map(
          ({ label, instant }) =>
            instant && (
              <SummaryRow
                key={label}
                variant="muted"
                label={label}
                value={format.formatDateTime(instant)}
              />
            ),
        )}
      </Card>
    </>
  )
}
