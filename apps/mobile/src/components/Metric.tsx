import { View } from 'react-native'

import type { ColorName } from '@/theme'

import { Text } from './Text'

type Props = { value: string; label: string; color?: ColorName }

/** Shares a `flex-row` equally with its siblings. */
export function Metric({ value, label, color }: Props) {
  return (
    <View accessible className="flex-1 items-center px-1">
      <Text variant="title2" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" className="text-center">
        {label}
      </Text>
    </View>
  )
}
