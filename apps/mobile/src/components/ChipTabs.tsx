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

function scrollToChip(scrollView: ScrollView | null, offset: number) {
  scrollView?.scrollTo({ x: Math.max(0, offset - SCROLL_INSET) })
}

/** Scrolls horizontally, across the screen's gutters. */
export function ChipTabs<Value extends OptionValue>({ options, value, onChange }: Props<Value>) {
  const scrollViewRef = useRef<ScrollView>(null)
  const chipOffsets = useRef(new Map<Value, number>())

  useEffect(() => {
    scrollToChip(scrollViewRef.current, chipOffsets.current.get(value) ?? 0)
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
            onLayout={({ nativeEvent: { layout } }) => {
              chipOffsets.current.set(option.value, layout.x)
              if (option.value === value) scrollToChip(scrollViewRef.current, layout.x)
            }}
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
