import { useContext, type RefObject } from 'react'
import { View } from 'react-native'

import { sizes } from '@/theme'

import { Chip } from './Chip'
import type { IconName } from './Icon'
import { ScrollToViewContext } from './scrollToView'

type Props = { sections: { label: string; icon: IconName; ref: RefObject<View | null> }[] }

/** Chips that scroll a long ScreenLayout to one of its sections. */
export function SectionShortcuts({ sections }: Props) {
  const scrollToView = useContext(ScrollToViewContext)

  return (
    <View className="flex-row flex-wrap gap-2">
      {sections.map(({ label, icon, ref }) => (
        <Chip
          key={label}
          label={label}
          icon={icon}
          accessibilityLabel={`Jump to ${label.toLowerCase()}`}
          onPress={() => {
            if (ref.current) scrollToView?.(ref.current)
          }}
        />
      ))}
    </View>
  )
}

/** Marks where a section starts. Its margin cancels the gap that ScreenLayout adds for it. */
export function SectionAnchor({ ref }: { ref: RefObject<View | null> }) {
  return <View ref={ref} collapsable={false} style={{ marginTop: -sizes.cardGap }} />
}
