import { PENDING_NUMBER } from '@/api/documentChanges'
import type { DocumentType } from '@/api/documents'
import type { Document } from '@/api/generated'
import { formatDecimal } from '@/formatting/money'
import type { Formatters } from '@/formatting/useFormatters'

export const TYPE_LABELS: Record<DocumentType, string> = { invoice: 'Invoice', quote: 'Quote' }

export function describeNumber({ number }: Document): string {
  return number === PENDING_NUMBER ? 'Number pending' : number
}

export function describeNetDays(netDays: number): string {
  return netDays === 0 ? 'Due on receipt' : `Net ${netDays}`
}

/** 887.5 gives 8.875. */
export function toPercent(rateBp: number): number {
  return Math.round(rateBp * 10) / 1000
}

/** 8.875 gives 887.5. */
export function toBasisPoints(percent: number): number {
  return Math.round(percent * 1000) / 10
}

export function formatRate(rateBp: number, format: Formatters): string {
  return `${formatDecimal(String(toPercent(rateBp)), format.locale)}%`
}

/** Omits the year of a date in the current year. */
export function formatDay(date: string, format: Formatters): string {
  const isCurrentYear = date.slice(0, 4) === format.getToday().slice(0, 4)
  return format.formatDate(date, isCurrentYear ? 'short' : 'shortYear')
}

function describeKeyDate(document: Document, format: Formatters): string | null {
  const { type, status, due_date, expiry_date, issue_date } = document
  if (['paid', 'void', 'accepted', 'declined'].includes(status)) {
    return issue_date && formatDay(issue_date, format)
  }
  if (type === 'quote') return expiry_date && `Until ${formatDay(expiry_date, format)}`
  if (due_date === format.getToday()) return 'Due today'
  return due_date && `Due ${formatDay(due_date, format)}`
}

/** 'INV-0042 · Due Jun 12' */
export function describeDocument(document: Document, format: Formatters): string {
  return [describeNumber(document), describeKeyDate(document, format)].filter(Boolean).join(' · ')
}
