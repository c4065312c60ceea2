import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { ActivityIndicator, ScrollView, View } from 'react-native'

import { useAdapters } from '@/adapters'
import { getPagePreview } from '@/api/generated'
import { Card, EmptyState } from '@/components'
import { colors } from '@/theme'

const PAGE_RESOURCE_TYPES = [
  'businesses',
  'services',
  'availability_windows',
  'blocked_dates',
  'extra_hours',
  'portfolio_items',
  'media',
]

/** The booking page as clients see it. It reloads when one of the records on it changes. */
export function PagePreview() {
  const { webView: WebView } = useAdapters()
  const [failedRevision, setFailedRevision] = useState<number | null>(null)
  const previewQuery = useQuery({
    queryKey: ['pagePreview'],
    queryFn: async () => (await getPagePreview()).data,
    meta: { invalidatedBy: PAGE_RESOURCE_TYPES },
    // The address expires, so it is neither stored nor reused.
    persister: undefined,
    gcTime: 0,
  })
  const revision = previewQuery.dataUpdatedAt

  function renderFallback() {
    if (previewQuery.isPaused) {
      return <EmptyState compact motif="offline" title="The preview needs a connection" />
    }
    if (previewQuery.isFetching) {
      return <ActivityIndicator aria-label="Loading the preview" color={colors.primary} />
    }
    return (
      <EmptyState
        compact
        motif="error"
        title="The preview didn’t load"
        action={{ label: 'Try again', icon: 'refresh', onPress: () => void previewQuery.refetch() }}
      />
    )
  }

  return (
    <Card padded={false} className="mb-3 flex-1">
      {previewQuery.data && failedRevision !== revision ? (
        <View className="flex-1">
          <WebView
            key={revision}
            title="Booking page preview"
            source={{ uri: previewQuery.data.url }}
            onError={() => setFailedRevision(revision)}
          />
        </View>
      ) : (
        <ScrollView contentContainerClassName="grow justify-center">{renderFallback()}</ScrollView>
      )}
    </Card>
  )
}
