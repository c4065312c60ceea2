import { router } from 'expo-router'

import { useDocumentsQuery, useUnpaidSummaryQuery } from '@/api/documents'
import { ListCard, ListItem, SectionHeader } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { DocumentRow } from './DocumentRow'

const MAX_ROW_COUNT = 3

export function UnpaidInvoicesSection() {
  const format = useFormatters()
  const invoices = useDocumentsQuery('invoice', 'unpaid').data ?? []
  const summary = useUnpaidSummaryQuery().data
  if (invoices.length === 0) return null

  return (
    <>
      <SectionHeader
        title="Unpaid invoices"
        detail={summary && `${format.formatMoney(summary.unpaid_cents)} to collect`}
      />
      <ListCard>
        {invoices.slice(0, MAX_ROW_COUNT).map((invoice) => (
          <DocumentRow key={invoice.id} document={invoice} />
        ))}
        {invoices.length > MAX_ROW_COUNT && (
          <ListItem
            dense
            title={`See all ${summary?.unpaid_count ?? invoices.length} unpaid`}
            titleColor="primary"
            onPress={() => router.navigate('/money?section=invoices&filter=unpaid')}
          />
        )}
      </ListCard>
    </>
  )
}
