import type { SentDocument } from '@/api/generated'
import { Checklist } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { document: SentDocument }

export function ProgressSection({ document }: Props) {
  const format = useFormatters()
  const { type, sent_at, viewed_at, signed_at, submitted_at } = document
  const events = [
    { label: 'Sent', instant: sent_at },
    { label: 'Viewed', instant: viewed_at },
    { label: type === 'contract' ? 'Signed' : 'Submitted', instant: signed_at ?? submitted_at },
  ]

  return (
    <Checklist
      items={events.map(({ label, instant }) => ({
        label,
        isDone: instant !== null,
        detail: instant ? format.formatDateTime(instant) : 'Not yet',
      }))}
    />
  )
}
