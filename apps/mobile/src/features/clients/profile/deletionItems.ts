import type { IconName } from '@/components'

export type DeletionItem = { icon: IconName; label: string }

/** By table name: the icon, the singular and the plural. Other tables are parts of these. */
const RECORD_LABELS: Record<string, [IconName, string, string]> = {
  bookings: ['calendar-outline', 'booking', 'bookings'],
  photos: ['images-outline', 'photo', 'photos'],
  portfolio_items: ['star-outline', 'portfolio item', 'portfolio items'],
  documents: ['receipt-outline', 'quote or invoice', 'quotes and invoices'],
  sent_documents: ['document-text-outline', 'contract or form', 'contracts and forms'],
  projects: ['film-outline', 'project', 'projects'],
  looks: ['color-palette-outline', 'look', 'looks'],
  patch_tests: ['flask-outline', 'patch test', 'patch tests'],
}

const PROFILE_ITEM: DeletionItem = { icon: 'person-outline', label: 'Profile, allergies and notes' }

/** Without `recordCounts`, which need a connection, every kind of record is named. */
export function listDeletionItems(recordCounts?: Record<string, number>): DeletionItem[] {
  const recordItems = Object.entries(RECORD_LABELS).flatMap(([table, [icon, singular, plural]]) => {
    if (!recordCounts) return { icon, label: `Any ${plural}` }
    const count = recordCounts[table]
    return count ? { icon, label: `${count} ${count === 1 ? singular : plural}` } : []
  })
  return [PROFILE_ITEM, ...recordItems]
}
