import { openBrowserAsync } from 'expo-web-browser'
import { View } from 'react-native'

import { useLegalLinksQuery } from '@/api/account'
import { Link } from '@/components'

/** Shows the links that the server is configured with. */
export function LegalLinks() {
  const { privacy_url, terms_url } = useLegalLinksQuery().data ?? {}
  if (!privacy_url && !terms_url) return null

  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      {privacy_url ? (
        <Link label="Privacy policy" onPress={() => void openBrowserAsync(privacy_url)} />
      ) : null}
      {terms_url ? (
        <Link label="Terms of use" onPress={() => void openBrowserAsync(terms_url)} />
      ) : null}
    </View>
  )
}
