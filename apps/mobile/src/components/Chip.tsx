import { Pressable } from 'react-native'

import { playSelectionHaptic } from './haptics'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = {
  label: string
  onPress: () => void
  /** When set, the chip is a toggle; otherwise it is a button. */
  selected?: boolean
  icon?: IconName
  disabled?: boolean
  role?: 'button' | 'checkbox' | 'radio' | 'tab'
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  disabled = false,
  role = selected === undefined ? 'button' : 'checkbox',
  accessibilityLabel,
}: Props) {
  const color = selected ? 'onPrimary' : 'text'

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      disabled={disabled}
      hitSlop={{ top: 4, bottom: 4 }}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      className={`min-h-9 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${selected ? 'border-primary bg-primary' : 'border-border bg-surface'} ${disabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="label"
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  )
}
