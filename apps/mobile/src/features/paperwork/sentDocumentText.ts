import type { SentDocument } from '@/api/generated'
import { isComplete } from '@/api/sentDocuments'
import type { Formatters } from '@/formatting/useFormatters'
import type { Tone } from '@/theme'

const STATUS_BADGES: Record<SentDocument['status'], { label: string; tone: Tone }> = {
  sent: { label: 'Sent', tone: 'info' },
  viewed: { label: 'Viewed', tone: 'info' },
  signed: { label: 'Signed', tone: 'success' },
  submitted: { label: 'Submitted', tone: 'success' },
}

export function needsReview({ status, reviewed_at }: SentDocument): boolean {
  return status === 'submitted' && reviewed_at === null
}

export function getStatusBadge(document: SentDocument): { label: string; tone: Tone } {
  if (needsReview(document)) return { label: 'To review', tone: 'warning' }
  if (!isComplete(document) && !document.public_url) return { label: 'Revoked', tone: 'neutral' }
  return STATUS_BADGES[document.status]
}

/** Returns "Signed Jun 2, 9:41 AM". */
export function describeLatestEvent(document: SentDocument, format: Formatters): string {
  const { status, signed_at, submitted_at, viewed_at, sent_at } = document
  const instant = signed_at ?? submitted_at ?? viewed_at ?? sent_at
  return `${STATUS_BADGES[status].label} ${format.formatDateTime(instant)}`
}
