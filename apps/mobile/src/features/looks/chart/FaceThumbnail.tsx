import { View } from 'react-native'

import type { FaceColors } from '@/api/generated'

import { FaceChart } from './FaceChart'

type Props = { colors?: FaceColors }

export function FaceThumbnail({ colors = {} }: Props) {
  return (
    <View className="w-11 overflow-hidden rounded-md bg-background">
      <FaceChart colors={colors} crop="face" />
    </View>
  )
}
