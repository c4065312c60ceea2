import type { Document } from '@/api/generated'
import { addDaysToDate } from '@/formatting/time'

export type DocumentGroup = { title: string; documents: Document[] }

export type ListEntry =
  | { kind: 'header'; group: DocumentGroup; isLastGroup: boolean }
  | { kind: 'document'; document: Document; isFirst: boolean; isLast: boolean }

const LATENESS_GROUPS = [
  { title: 'Over 60 days late', minDaysLate: 61 },
  { title: '31–60 days late', minDaysLate: 31 },
  { title: '1–30 days late', minDaysLate: 1 },
  { title: 'Due within a week', minDaysLate: -7 },
]

export function describeLateness({ due_date }: Document, today: string): string {
  const group = LATENESS_GROUPS.find(
    ({ minDaysLate }) => due_date !== null && due_date <= addDaysToDate(today, -minDaysLate),
  )
  return group?.title ?? 'Due later'
}

/** Starts a new group wherever the title changes. */
export function groupDocuments(
  documents: readonly Document[],
  getTitle: (document: Document) => string,
): DocumentGroup[] {
  const groups: DocumentGroup[] = []
  for (const document of documents) {
    const title = getTitle(document)
    const lastGroup = groups.at(-1)
    if (lastGroup?.title === title) lastGroup.documents.push(document)
    else groups.push({ title, documents: [document] })
  }
  return groups
}

export function flattenGroups(groups: DocumentGroup[]): ListEntry[] {
  return groups.flatMap((group): ListEntry[] => [
    { kind: 'header', group, isLastGroup: group === groups.at(-1) },
    ...group.documents.map((document, index) => ({
      kind: 'document' as const,
      document,
      isFirst: index === 0,
      isLast: index === group.documents.length - 1,
    })),
  ])
}
