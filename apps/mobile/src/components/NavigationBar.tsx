import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

type Props = { title: string; leading?: ReactNode; actions?: ReactNode }

export function NavigationBar({ title, leading, actions }: Props) {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="min-w-11 grow basis-0 flex-row">{leading}</View>
      <Text
        role="heading"
        variant="bodyStrong"
        color="onPrimary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="max-w-[50%] shrink text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 grow basis-0 flex-row justify-end gap-2">{actions}</View>
    </View>
  )
}
