import '@/theme/registerStyles'

import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'

import { AdaptersProvider, type Adapters } from '@/adapters'

/** Starts the app with the adapters that its entry point built. */
export function registerApp(adapters: Adapters): void {
  const routes = require.context('../app')

  function App() {
    return (
      <AdaptersProvider adapters={adapters}>
        <ExpoRoot context={routes} />
      </AdaptersProvider>
    )
  }

  registerRootComponent(App)
}
