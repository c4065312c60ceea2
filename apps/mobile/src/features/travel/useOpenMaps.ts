import { Linking, Platform } from 'react-native'

import { useToast } from '@/components'

const MAPS_URL_PREFIX = Platform.select({ ios: 'maps://?daddr=', default: 'geo:0,0?q=' })

/** Returns a function that hands `address` to the phone's maps app, or undefined without one. */
export function useOpenMaps(address: string) {
  const showToast = useToast()
  const query = address.trim().replace(/\s*\n\s*/g, ', ')
  if (!query) return undefined

  return () =>
    void Linking.openURL(MAPS_URL_PREFIX + encodeURIComponent(query)).catch(() =>
      showToast({ message: 'This phone has no maps app.', tone: 'danger' }),
    )
}
