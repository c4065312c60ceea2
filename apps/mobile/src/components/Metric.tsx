import { View } from 'react-native'

import type { ColorName } from '@/theme'

import { Text } from './Text'

type Props = { value: string; label: string; color?: ColorName }

/** One column of a `flex-row`. A longer value takes a larger share of the row. */
export function Metric({ value, label, color }: Props) {
  return (
    <View accessible className="min-w-16 shrink grow items-center px-1">
      <Text
        variant="title2"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" className="text-center">
        {label}
      </Text>
    </View>
  )
}
