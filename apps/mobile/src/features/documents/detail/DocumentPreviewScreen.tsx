import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { useAdapters } from '@/adapters'
import { ApiError } from '@/api/ApiError'
import { useRequestPreviewUrl } from '@/api/documents'
import { getErrorMessage } from '@/api/errorMessages'
import type { Document } from '@/api/generated'
import { Button, CardSkeleton, EmptyState, ScreenLayout } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

import { DocumentBoundary } from '../DocumentBoundary'
import { useDocumentPdfSharing } from './useDocumentPdfSharing'

type Props = { documentId: string }

export function DocumentPreviewScreen({ documentId }: Props) {
  return (
    <DocumentBoundary documentId={documentId}>
      {(document) => <DocumentPreview document={document} />}
    </DocumentBoundary>
  )
}

function DocumentPreview({ document }: { document: Document }) {
  const isOnline = useIsOnline()
  const { sharePdf, isDownloading } = useDocumentPdfSharing(document)

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Client’s view"
      body="fixed"
      footer={
        <Button
          variant="outline"
          icon="share-outline"
          label="Share PDF"
          disabled={!isOnline}
          loading={isDownloading}
          onPress={sharePdf}
        />
      }
    >
      {isOnline ? (
        <PreviewPage document={document} />
      ) : (
        <EmptyState
          motif="offline"
          title="The preview needs a connection"
          message="It will load as soon as you’re back online."
        />
      )}
    </ScreenLayout>
  )
}

function PreviewPage({ document }: { document: Document }) {
  const { webView: WebView } = useAdapters()
  const { mutate: requestUrl, data: url, error: requestError } = useRequestPreviewUrl(document.id)
  const [loadError, setLoadError] = useState<ApiError | null>(null)
  const error = requestError ?? loadError

  useEffect(() => requestUrl(), [requestUrl])

  function retryPreview() {
    setLoadError(null)
    requestUrl()
  }

  if (error) {
    return (
      <EmptyState
        motif="error"
        title="The preview didn’t load"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', icon: 'refresh', onPress: retryPreview }}
      />
    )
  }
  if (!url) return <CardSkeleton />
  return (
    <View className="-mx-2 mb-3 flex-1 overflow-hidden rounded-xl border border-border">
      <WebView
        title={`Preview of the ${document.type}`}
        source={{ uri: url }}
        onError={() => setLoadError(new ApiError('unexpected_response', 'the page did not load'))}
      />
    </View>
  )
}
