import { Pressable, View } from 'react-native'

import { playSelectionHaptic } from './haptics'

type Props = {
  color: string
  label: string
  size?: number
  selected?: boolean
  onPress?: () => void
}

export function ColorSwatch({ color, label, size = 24, selected = false, onPress }: Props) {
  if (!onPress) {
    return (
      <View
        accessible
        role="img"
        aria-label={label}
        className="rounded-full border border-border"
        style={{ width: size, height: size, backgroundColor: color }}
      />
    )
  }
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      className={`h-11 w-11 rounded-full border-2 p-[3px] active:opacity-70 ${selected ? 'border-text' : 'border-transparent'}`}
    >
      <View
        className="flex-1 rounded-full border border-border"
        style={{ backgroundColor: color }}
      />
    </Pressable>
  )
}
