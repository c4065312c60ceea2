import { PENDING_NUMBER } from '@/api/documentChanges'
import type { Document } from '@/api/generated'
import { Alert } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

type Props = { document: Document }

export function DocumentNotice({ document }: Props) {
  const format = useFormatters()
  const isOnline = useIsOnline()
  const { type, status, number, public_url, totals_cents } = document

  if (number === PENDING_NUMBER && !isOnline) {
    return (
      <Alert
        tone="info"
        icon="phone-portrait-outline"
        title="Saved on this phone."
        message="It gets its number when you’re back online."
      />
    )
  }
  if (status === 'draft' && document.line_items.some(({ unit_cents }) => unit_cents === 0)) {
    return (
      <Alert
        tone="warning"
        title="A line has no price."
        message="Your client will see it as free."
      />
    )
  }
  if (type === 'invoice' && totals_cents.balance < 0) {
    return (
      <Alert
        tone="warning"
        title={`Overpaid by ${format.formatMoney(-totals_cents.balance)}.`}
        message="Open a payment below to refund it."
      />
    )
  }
  if (status === 'void') {
    return (
      <Alert
        tone="neutral"
        icon="ban-outline"
        title={`This ${type} is void.`}
        message="Nothing is owed on it. Duplicate it to start again."
      />
    )
  }
  if (public_url === null && status !== 'draft') {
    return (
      <Alert
        tone="neutral"
        icon="unlink-outline"
        title="Link revoked."
        message="Sending it again makes a new link."
      />
    )
  }
  return null
}
