import { useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'

import { sizes } from '@/theme'

import { Chip } from './Chip'
import type { Option, OptionValue } from './Option'

// Leaves part of the preceding chip visible.
const SCROLL_INSET = 72

type Props<Value extends OptionValue> = {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Scrolls horizontally, across the screen's gutters. */
export function ChipTabs<Value extends OptionValue>({ options, value, onChange }: Props<Value>) {
  const scrollViewRef = useRef<ScrollView>(null)
  const chipOffsets = useRef(new Map<Value, number>())

  useEffect(() => {
    const offset = chipOffsets.current.get(value) ?? 0
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_INSET) })
  }, [value])

  return (
    <View className="-mx-5 -my-1">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: sizes.gutter }}
      >
        {options.map((option) => (
          <View
            key={option.value}
            className="py-1"
            onLayout={({ nativeEvent }) =>
              chipOffsets.current.set(option.value, nativeEvent.layout.x)
            }
          >
            <Chip
              role="tab"
              label={option.label}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
