import { useState } from 'react'
import { View } from 'react-native'

import { useFilteredPaymentsQuery } from '@/api/payments'
import {
  ChipTabs,
  EmptyState,
  ListSkeleton,
  QueryBoundary,
  ScreenList,
  SectionHeader,
} from '@/components'
import { openNewDocument } from '@/features/documents/openNewDocument'
import { useFormatters } from '@/formatting/useFormatters'
import { useRefreshScreen } from '@/offline/useRefreshScreen'
import { sizes } from '@/theme'

import { AccountRow } from '../account/AccountRow'
import { getRange } from './dateRanges'
import { EarningRow } from './EarningRow'
import { EarningsCard } from './EarningsCard'
import { getPaymentFilter, PAYMENT_FILTERS } from './paymentFilters'

type Props = { filterName: string | undefined; onChangeFilter: (filterName: string) => void }

/** The Payments section of the Money tab, for a `fixed` ScreenLayout with `overlap`. */
export function EarningsList({ filterName, onChangeFilter }: Props) {
  const format = useFormatters()
  const refreshScreen = useRefreshScreen()
  const [monthDate, setMonthDate] = useState<string | null>(null)
  const { value, filter } = getPaymentFilter(filterName)
  const query = useFilteredPaymentsQuery({ ...filter, ...(monthDate && getRange(monthDate, 1)) })
  const isFiltered = value !== 'all' || monthDate !== null

  const header = (
    <View className="gap-3 pb-3">
      <View
        className="absolute -inset-x-5 top-0 bg-primary"
        style={{ height: sizes.headerOverlap }}
      />
      <EarningsCard
        monthDate={monthDate}
        onSelectMonth={(date) => setMonthDate(date === monthDate ? null : date)}
      />
      <AccountRow />
      {(isFiltered || query.data?.length !== 0) && (
        <>
          <SectionHeader
            title={monthDate ? `${format.formatDate(monthDate, 'month')} payments` : 'Payments'}
            detail={monthDate ? undefined : 'Net'}
            action={
              monthDate ? { label: 'All months', onPress: () => setMonthDate(null) } : undefined
            }
          />
          <ChipTabs options={PAYMENT_FILTERS} value={value} onChange={onChangeFilter} />
        </>
      )}
    </View>
  )

  function clearFilters() {
    setMonthDate(null)
    onChangeFilter('all')
  }

  const emptyState = isFiltered ? (
    <EmptyState
      compact
      motif="search"
      title="No payments match"
      action={{ variant: 'outline', label: 'Show all payments', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      compact
      motif="money"
      title="No payments yet"
      message="Deposits, paid invoices and tips add up here."
      action={{ label: 'Draft an invoice', icon: 'add', onPress: () => openNewDocument('invoice') }}
    />
  )

  return (
    <>
      {/* Fills the space around a banner. The list covers the rest, and scrolls its own band. */}
      <View className="absolute inset-x-0 top-0 -z-10 h-48 bg-primary" />
      <View className="-mx-5 flex-1 bg-background px-5">
        <ScreenList
          grouped
          data={query.data ?? []}
          renderItem={({ item }) => <EarningRow payment={item} />}
          keyExtractor={(payment) => payment.id}
          onRefresh={refreshScreen}
          onEndReached={query.fetchNextPage}
          ListHeaderComponent={header}
          ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
          ListEmptyComponent={
            <QueryBoundary compact query={query}>
              {() => emptyState}
            </QueryBoundary>
          }
        />
      </View>
    </>
  )
}
