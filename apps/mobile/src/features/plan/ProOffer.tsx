import { View } from 'react-native'

import type { Offer } from '@/adapters/billing'
import { Banner, Card, IconTile, Text } from '@/components'

type Props = { offer: Offer | null }

export function ProOffer({ offer }: Props) {
  if (offer === null) {
    return (
      <Banner
        tone="info"
        icon="information-circle-outline"
        title="Purchases aren’t available"
        message="Pro can’t be bought in this version of the app. Everything on the free plan keeps working."
      />
    )
  }

  return (
    <Card className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <Text variant="overline" color="textSecondary">
          {offer.title}
        </Text>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display" color="primary" maxFontSizeMultiplier={1.2}>
            {offer.price}
          </Text>
          <Text color="textSecondary">a {offer.period}</Text>
        </View>
      </View>
      <IconTile round icon="sparkles" size={56} />
    </Card>
  )
}
