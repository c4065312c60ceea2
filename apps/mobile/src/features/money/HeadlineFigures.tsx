import { useState } from 'react'
import { View } from 'react-native'

import { Text } from '@/components'
import type { ColorName } from '@/theme'

const MAX_DISPLAY_LENGTH = 11

type Figure = { label: string; value: string; color?: ColorName }

type Props = { main: Figure; caption: string; secondary?: Figure }

/** A large amount with a smaller one beside it, or under its caption when both do not fit. */
export function HeadlineFigures({ main, caption, secondary }: Props) {
  const [isStacked, setIsStacked] = useState(false)

  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View accessible className="max-w-full gap-0.5">
          <Text variant="overline" color="textSecondary">
            {main.label}
          </Text>
          <Text
            variant={main.value.length > MAX_DISPLAY_LENGTH ? 'title1' : 'display'}
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {main.value}
          </Text>
        </View>
        {secondary && !isStacked && (
          <View
            accessible
            className="items-end gap-1"
            onLayout={({ nativeEvent }) => setIsStacked(nativeEvent.layout.y > 0)}
          >
            <SecondaryFigure {...secondary} />
          </View>
        )}
      </View>
      <Text variant="small" color="textSecondary">
        {caption}
      </Text>
      {secondary && isStacked && (
        <View
          accessible
          className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-2"
        >
          <SecondaryFigure {...secondary} />
        </View>
      )}
    </View>
  )
}

function SecondaryFigure({ label, value, color }: Figure) {
  return (
    <>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="title3" color={color}>
        {value}
      </Text>
    </>
  )
}
