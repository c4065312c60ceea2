import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes } from '@/theme'

import { playSelectionHaptic } from './haptics'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export type Tab = { name: string; label: string; icon: IconName; activeIcon: IconName }

type Props = { tabs: Tab[]; activeName: string | undefined; onSelect: (name: string) => void }

export function TabBar({ tabs, activeName, onSelect }: Props) {
  const insets = useSafeAreaInsets()

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, label, icon, activeIcon }) => {
        const isActive = name === activeName
        const color = isActive ? 'primary' : 'textSecondary'
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => {
              playSelectionHaptic()
              onSelect(name)
            }}
            className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
            style={{ height: sizes.tabBar }}
          >
            {isActive && <View className="absolute -top-px h-[3px] w-7 rounded-b-sm bg-accent" />}
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            <Text
              variant="tabLabel"
              color={color}
              weight={isActive ? 'bold' : 'medium'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
