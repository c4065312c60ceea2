import { View } from 'react-native'

import { Button } from '@/components'

import { openNewDocument } from './openNewDocument'

type Props = { origin: { booking_id: string } | { client_id: string } }

export function NewDocumentButtons({ origin }: Props) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {(['quote', 'invoice'] as const).map((type) => (
        <Button
          key={type}
          variant="tonal"
          size="small"
          icon="add"
          label={`New ${type}`}
          className="grow"
          onPress={() => openNewDocument(type, origin)}
        />
      ))}
    </View>
  )
}
