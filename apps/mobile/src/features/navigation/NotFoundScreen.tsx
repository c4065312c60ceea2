import { router } from 'expo-router'

import { EmptyState, ScreenLayout } from '@/components'

export function NotFoundScreen() {
  return (
    <ScreenLayout title="Brushbook">
      <EmptyState
        motif="search"
        title="Nothing at this link"
        message="It may be incomplete, or what it opened may have been deleted."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </ScreenLayout>
  )
}
