import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'

void preventAutoHideAsync()

/** Hides the splash screen on mount. Until then it covers the loading of fonts and stored data. */
export function useSplashScreenDismissal(): void {
  useEffect(() => hide(), [])
}
