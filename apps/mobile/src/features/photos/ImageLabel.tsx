import { View } from 'react-native'

import { Text } from '@/components'

type Props = { label: string; align?: 'left' | 'right' }

/** A pill in a bottom corner of an image. */
export function ImageLabel({ label, align = 'left' }: Props) {
  return (
    <View
      className={`pointer-events-none absolute bottom-2 min-h-6 justify-center rounded-full bg-surface px-2.5 ${align === 'left' ? 'left-2' : 'right-2'}`}
    >
      <Text variant="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  )
}
