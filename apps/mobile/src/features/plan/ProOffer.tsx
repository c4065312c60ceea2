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
        <Text variant="display" color="primary">
          {offer.price}
          <Text variant="body" color="textSecondary">
            {' '}
            a {offer.period}
          </Text>
        </Text>
      </View>
      <IconTile round icon="sparkles" size={56} />
    </Card>
  )
}
