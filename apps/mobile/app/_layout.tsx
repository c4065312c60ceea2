import { getErrorMessage } from '@/api/errorMessages'
import { UiProvider } from '@/components'
import { RootNavigator } from '@/features/navigation/RootNavigator'
import { SessionProvider } from '@/session/SessionProvider'

export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen'

export default function RootLayout() {
  return (
    <UiProvider getErrorMessage={getErrorMessage}>
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
    </UiProvider>
  )
}
