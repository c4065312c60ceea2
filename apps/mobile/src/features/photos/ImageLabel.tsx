import { View } from 'react-native'

import { Text } from '@/components'

type Props = { label: string; align?: 'left' | 'right' }

/** A pill in a bottom corner of an image. */
export function ImageLabel({ label, align = 'left' }: Props) {
  return (
    <View
      className={`pointer-events-none absolute bottom-1.5 min-h-6 justify-center rounded-full bg-surface px-2 ${align === 'left' ? 'left-1.5' : 'right-1.5'}`}
    >
      <Text variant="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </View>
  )
}
