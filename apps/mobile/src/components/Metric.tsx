import { View } from 'react-native'

import type { ColorName } from '@/theme'

import { Text } from './Text'

type Props = { value: string; label: string; color?: ColorName; wide?: boolean }

/** Shares a `flex-row` equally with its siblings. A `wide` one, for an amount, takes two shares. */
export function Metric({ value, label, color, wide = false }: Props) {
  return (
    <View accessible className={`items-center px-1 ${wide ? 'flex-[2]' : 'flex-1'}`}>
      <Text variant="title2" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" className="text-center">
        {label}
      </Text>
    </View>
  )
}
