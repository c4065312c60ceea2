import type { ReadinessItem } from '@/api/generated'
import { formatDay } from '@/features/documents/documentText'
import type { Formatters } from '@/formatting/useFormatters'
import type { Tone } from '@/theme'

type ItemKind = ReadinessItem['kind']

/** `missingLabel` is null for an item that Home does not flag. */
export const ITEM_KINDS: Record<ItemKind, { label: string; missingLabel: string | null }> = {
  quote: { label: 'Quote', missingLabel: 'Quote not accepted' },
  contract: { label: 'Contract', missingLabel: 'Contract not signed' },
  form: { label: 'Intake form', missingLabel: 'Form not filled in' },
  patch_test: { label: 'Patch test', missingLabel: 'No valid patch test' },
  deposit: { label: 'Deposit', missingLabel: 'Deposit not paid' },
  balance: { label: 'Balance', missingLabel: null },
}

const STATUS_LABELS: Record<string, string> = {
  not_sent: 'Not sent',
  sent: 'Sent',
  viewed: 'Viewed',
  signed: 'Signed',
  submitted: 'Submitted',
  accepted: 'Accepted',
  expired: 'Expired',
  missing: 'Missing',
  too_recent: 'Too recent',
  pending: 'Awaiting result',
  passed: 'Passed',
  failed: 'Failed',
}

export function listMissingLabels(items: ReadinessItem[]): string[] {
  return items.flatMap(({ kind, is_done }) =>
    is_done ? [] : (ITEM_KINDS[kind].missingLabel ?? []),
  )
}

function describeAmount(item: ReadinessItem, amountCents: number, format: Formatters): string {
  const amount = format.formatMoney(amountCents)
  if (item.is_done) return `${amount} paid`
  if (item.status === 'overdue') return `${amount} overdue`
  if (item.due_date === format.getToday()) return `${amount} due today`
  return item.due_date ? `${amount} due ${formatDay(item.due_date, format)}` : `${amount} due`
}

export function describeItem(item: ReadinessItem, format: Formatters): string {
  if (item.amount_cents !== null) return describeAmount(item, item.amount_cents, format)
  const label = STATUS_LABELS[item.status] ?? ''
  if (item.dated_at === null || item.status === 'expired') return label
  return `${label} ${format.formatDate(item.dated_at, 'short')}`
}

export function getOpenItemTone({ status }: ReadinessItem): Tone {
  return ['overdue', 'expired', 'failed'].includes(status) ? 'danger' : 'warning'
}
