import { Stack } from 'expo-router'

import { Prefetcher } from '@/api/prefetch'
import { ConflictProvider } from '@/features/bookings/conflicts/ConflictProvider'
import { MediaSync } from '@/features/photos/MediaSync'
import { SyncBannerProvider } from '@/features/sync/SyncBanner'

// A deep link opens above the tabs, so that going back has a screen to return to.
export const unstable_settings = { anchor: '(tabs)' }

export default function AppLayout() {
  return (
    <SyncBannerProvider>
      <Prefetcher />
      <MediaSync />
      <ConflictProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </ConflictProvider>
    </SyncBannerProvider>
  )
}
