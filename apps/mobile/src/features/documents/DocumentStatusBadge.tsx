import type { DocumentStatus } from '@/api/documents'
import { Badge } from '@/components'
import type { Tone } from '@/theme'

const BADGES: Record<DocumentStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'warning' },
  partially_paid: { label: 'Part paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  overdue: { label: 'Overdue', tone: 'danger' },
  void: { label: 'Void', tone: 'neutral' },
}

type Props = { status: DocumentStatus }

export function DocumentStatusBadge({ status }: Props) {
  return <Badge {...BADGES[status]} />
}
