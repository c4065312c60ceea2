import { Stack } from 'expo-router'

import { Prefetcher } from '@/api/prefetch'
import { ConflictProvider } from '@/features/bookings/conflicts/ConflictProvider'
import { MediaSync } from '@/features/photos/MediaSync'
import { SyncBannerProvider } from '@/features/sync/SyncBanner'

// A deep link opens above the tabs, so that going back has a screen to return to.
export const unstable_settings = { anchor: '(tabs)' }

// From iOS 26, a swipe anywhere goes back by default, which competes with drawing and dragging.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

export default function AppLayout() {
  return (
    <SyncBannerProvider>
      <Prefetcher />
      <MediaSync />
      <ConflictProvider>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </ConflictProvider>
    </SyncBannerProvider>
  )
}
