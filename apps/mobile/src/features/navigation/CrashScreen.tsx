import type { ErrorBoundaryProps } from 'expo-router'

import { EmptyState, ScreenLayout, UiProvider } from '@/components'

import { useSplashScreenDismissal } from './useSplashScreenDismissal'

/** Replaces the root layout after a render error, so it brings its own UiProvider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useSplashScreenDismissal()

  return (
    <UiProvider>
      <ScreenLayout title="Brushbook">
        <EmptyState
          motif="error"
          title="Something went wrong"
          message="Your saved work is still on this phone."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => void retry() }}
        />
      </ScreenLayout>
    </UiProvider>
  )
}
