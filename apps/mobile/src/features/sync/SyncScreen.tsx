import { useState } from 'react'

import { getErrorMessage } from '@/api/errorMessages'
import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListItem,
  ScreenBannerProvider,
  ScreenLayout,
  SectionHeader,
} from '@/components'
import { UploadsSection } from '@/features/photos/UploadsSection'
import { useUploadState } from '@/offline/useUploadQueue'
import { listSendable } from '@/offline/mutations'
import { useIsOnline } from '@/offline/useIsOnline'
import { useMutationQueue, useQueueState } from '@/offline/useMutationQueue'

import { formatEditCount } from './editCount'
import { getRecordType } from './recordTypes'
import { RefusedEditCard } from './RefusedEditCard'

function ConnectionBanner() {
  const isOnline = useIsOnline()
  const sendError = useQueueState((state) => state.sendError)

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="You’re offline"
        message="Your edits are kept on this phone and will sync when you reconnect."
      />
    )
  }
  if (!sendError) return null
  return (
    <Banner icon="cloud-upload-outline" title="Still trying" message={getErrorMessage(sendError)} />
  )
}

function SyncNowButton() {
  const queue = useMutationQueue()
  const [isSyncing, setIsSyncing] = useState(false)

  async function syncNow() {
    setIsSyncing(true)
    await queue.flush()
    setIsSyncing(false)
  }

  return <Button icon="sync" label="Sync now" loading={isSyncing} onPress={() => void syncNow()} />
}

export function SyncScreen() {
  const isOnline = useIsOnline()
  const mutations = useQueueState((state) => state.mutations)
  const uploadCount = useUploadState((state) => state.uploads.length)
  const sendable = listSendable(mutations)
  const waiting = mutations.filter((mutation) => !mutation.refusal)
  const refusedCount = mutations.length - waiting.length

  return (
    <ScreenBannerProvider banner={<ConnectionBanner />}>
      <ScreenLayout
        title="Sync"
        navigation="back"
        footer={isOnline && sendable.length > 0 ? <SyncNowButton /> : undefined}
      >
        {mutations.length + uploadCount === 0 && (
          <EmptyState
            motif="done"
            title="Everything is saved"
            message="Edits you make with no signal wait here until you’re back online."
          />
        )}

        {refusedCount > 0 && (
          <SectionHeader title="Needs your attention" detail={formatEditCount(refusedCount)} />
        )}
        {mutations.map(
          (mutation) =>
            mutation.refusal && (
              <RefusedEditCard key={mutation.id} mutation={mutation} refusal={mutation.refusal} />
            ),
        )}

        {waiting.length > 0 && (
          <>
            <SectionHeader title="Waiting to sync" detail={formatEditCount(waiting.length)} />
            <ListCard>
              {waiting.map((mutation) => (
                <ListItem
                  key={mutation.id}
                  icon={getRecordType(mutation.resourceType).icon}
                  title={mutation.label}
                  subtitle={
                    sendable.includes(mutation)
                      ? 'Saved on this phone'
                      : 'Follows an edit that needs your attention'
                  }
                />
              ))}
            </ListCard>
          </>
        )}

        <UploadsSection />
      </ScreenLayout>
    </ScreenBannerProvider>
  )
}
