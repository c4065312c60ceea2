import type { Booking } from '@/api/generated'
import { Alert } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { booking: Booking }

export function CheckoutNotice({ booking: { status, checkout_expires_at } }: Props) {
  const format = useFormatters()
  if (status !== 'requested' || checkout_expires_at === null) return null

  return (
    <Alert
      tone="info"
      icon="card-outline"
      title="Waiting for their deposit."
      message={`It confirms itself once they pay. If they haven’t by ${format.formatTime(checkout_expires_at)}, the time is released.`}
    />
  )
}
