import { useMutation } from '@tanstack/react-query'

import { useAdapters } from '@/adapters'
import { useExportQuery, useRequestExport } from '@/api/account'
import type { Export } from '@/api/generated'
import {
  Alert,
  Button,
  CardSkeleton,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  Text,
} from '@/components'
import { ErrorAlert } from '@/features/auth/ErrorAlert'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'
import { useSessionManager } from '@/session/SessionProvider'

import { ExportStatusCard } from './ExportStatusCard'

const CONTENTS = [
  {
    icon: 'people-outline',
    title: 'Clients',
    subtitle: 'A spreadsheet that imports straight back',
  },
  { icon: 'grid-outline', title: 'Every record', subtitle: 'As CSV and as JSON' },
  { icon: 'document-text-outline', title: 'Paperwork', subtitle: 'As PDFs' },
  { icon: 'images-outline', title: 'Photos', subtitle: 'At full size, filed by client' },
] as const

function useShareExport() {
  const { apiUrl, sharing } = useAdapters()
  const sessionManager = useSessionManager()
  const format = useFormatters()

  return useMutation({
    async mutationFn({ created_at }: Export) {
      // The download does not go through axios, so nothing would replace an expired token.
      await sessionManager.refreshTokens()
      await sharing.shareRemoteFile({
        url: `${apiUrl}/export/file`,
        headers: { Authorization: `Bearer ${sessionManager.getAccessToken() ?? ''}` },
        fileName: `brushbook-${format.toWallClock(created_at).date}.zip`,
        mimeType: 'application/zip',
      })
    },
  })
}

export function ExportScreen() {
  const exportQuery = useExportQuery()
  const requesting = useRequestExport()
  const sharing = useShareExport()
  const isOnline = useIsOnline()
  const dataExport = exportQuery.data
  const isReady = dataExport?.status === 'ready'

  return (
    <ScreenLayout
      navigation="back"
      title="Export"
      titleItalic="your data"
      onRefresh={exportQuery.refetch}
      footer={
        <>
          {isReady && (
            <Button
              icon="share-outline"
              label={sharing.isPending ? 'Downloading…' : 'Save or share the ZIP'}
              loading={sharing.isPending}
              disabled={!isOnline}
              onPress={() => sharing.mutate(dataExport)}
            />
          )}
          <Button
            variant={isReady ? 'ghost' : 'primary'}
            label={isReady ? 'Make a new export' : 'Start export'}
            loading={requesting.isPending}
            disabled={!isOnline || dataExport?.status === 'pending'}
            onPress={() => requesting.mutate()}
          />
        </>
      }
    >
      <QueryBoundary compact query={exportQuery} skeleton={<CardSkeleton />}>
        {(latestExport) =>
          latestExport ? (
            <ExportStatusCard dataExport={latestExport} />
          ) : (
            <Text color="textSecondary">
              Your business is yours. Take a full copy whenever you like, in files that open
              anywhere.
            </Text>
          )
        }
      </QueryBoundary>
      <ErrorAlert error={requesting.error} />
      {sharing.isError && (
        <Alert
          title="The download didn’t finish."
          message="Check your connection and this phone’s free space, then try again."
        />
      )}
      <SectionHeader title="What’s inside" />
      <ListCard>
        {CONTENTS.map((row) => (
          <ListItem key={row.title} {...row} />
        ))}
      </ListCard>
      <Alert
        tone="neutral"
        icon="lock-closed"
        message="It includes private notes and skin details, so keep it somewhere safe."
      />
    </ScreenLayout>
  )
}
