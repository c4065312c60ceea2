import { ScrollView, View } from 'react-native'

import { useDocumentsQuery, type DocumentFilter, type DocumentType } from '@/api/documents'
import type { Document } from '@/api/generated'
import {
  ChipTabs,
  Divider,
  EmptyState,
  ListSkeleton,
  QueryBoundary,
  ScreenList,
  SectionHeader,
  type Option,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { DocumentRow } from '../DocumentRow'
import { openNewDocument } from '../openNewDocument'
import { describeLateness, flattenGroups, groupDocuments, type ListEntry } from './groups'
import { UnpaidSummaryCard } from './UnpaidSummaryCard'

const FILTER_OPTIONS: Record<DocumentType, Option<DocumentFilter>[]> = {
  invoice: [
    { value: 'all', label: 'All' },
    { value: 'unpaid', label: 'Unpaid' },
    { value: 'overdue', label: 'Overdue' },
    { value: 'draft', label: 'Draft' },
    { value: 'paid', label: 'Paid' },
    { value: 'void', label: 'Void' },
  ],
  quote: [
    { value: 'all', label: 'All' },
    { value: 'sent', label: 'Sent' },
    { value: 'accepted', label: 'Accepted' },
    { value: 'draft', label: 'Draft' },
    { value: 'declined', label: 'Declined' },
    { value: 'expired', label: 'Expired' },
  ],
}

const EMPTY_TEXTS = {
  invoice: {
    title: 'No invoices yet',
    message: 'Bill a job in a minute, send it as a link, and see here who has paid.',
    actionLabel: 'Draft an invoice',
  },
  quote: {
    title: 'No quotes yet',
    message: 'Price a wedding or a shoot, then turn it into an invoice when they say yes.',
    actionLabel: 'Draft a quote',
  },
}

type Props = {
  type: DocumentType
  /** An unknown value shows all. */
  filterName: string | undefined
  onChangeFilter: (filter: DocumentFilter) => void
}

export function DocumentList({ type, filterName, onChangeFilter }: Props) {
  const format = useFormatters()
  const refreshScreen = useRefreshScreen()
  const filter = FILTER_OPTIONS[type].find(({ value }) => value === filterName)?.value ?? 'all'
  const query = useDocumentsQuery(type, filter)

  if (filter === 'all' && query.data?.length === 0) {
    const { title, message, actionLabel } = EMPTY_TEXTS[type]
    const action = {
      label: actionLabel,
      icon: 'add',
      onPress: () => openNewDocument(type),
    } as const
    // Under the offline banner, a small phone has no room for the button.
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState title={title} message={message} action={action} />
      </ScrollView>
    )
  }

  const today = format.getToday()
  const getGroupTitle = (document: Document) =>
    filter === 'unpaid'
      ? describeLateness(document, today)
      : format.formatDate(document.created_at, 'monthYear')

  function renderEntry({ item }: { item: ListEntry }) {
    if (item.kind === 'document') return <GroupedRow {...item} />
    const isFullyLoaded = !(item.isLastGroup && query.hasNextPage)
    const balance = item.group.documents.reduce((sum, row) => sum + row.totals_cents.balance, 0)
    return (
      <View className="pb-3 pt-2">
        <SectionHeader
          title={item.group.title}
          detail={filter === 'unpaid' && isFullyLoaded ? format.formatMoney(balance) : undefined}
        />
      </View>
    )
  }

  return (
    <>
      <ChipTabs options={FILTER_OPTIONS[type]} value={filter} onChange={onChangeFilter} />
      <QueryBoundary query={query}>
        {(documents) => (
          <ScreenList
            key={filter}
            data={flattenGroups(groupDocuments(documents, getGroupTitle))}
            renderItem={renderEntry}
            keyExtractor={(entry) =>
              entry.kind === 'header' ? entry.group.title : entry.document.id
            }
            getItemType={(entry) => entry.kind}
            onRefresh={refreshScreen}
            onEndReached={query.fetchNextPage}
            ListHeaderComponent={
              type === 'invoice' && ['all', 'unpaid'].includes(filter) ? UnpaidSummaryCard : null
            }
            ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
            ListEmptyComponent={
              <EmptyState
                motif={filter === 'unpaid' || filter === 'overdue' ? 'done' : 'document'}
                title={`No ${filter} ${type}s`}
                action={{
                  variant: 'outline',
                  label: `Show all ${type}s`,
                  onPress: () => onChangeFilter('all'),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
    </>
  )
}

function GroupedRow({ document, isFirst, isLast }: Extract<ListEntry, { kind: 'document' }>) {
  return (
    <View
      className={`border-x border-border bg-surface px-4 ${isFirst ? 'rounded-t-xl border-t' : ''} ${isLast ? 'rounded-b-xl border-b' : ''}`}
    >
      {!isFirst && <Divider />}
      <DocumentRow document={document} />
    </View>
  )
}
