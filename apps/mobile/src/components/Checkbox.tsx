import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { ControlLabel } from './ControlLabel'
import { playSelectionHaptic } from './haptics'
import { Icon } from './Icon'

type Props = {
  label: string
  subtitle?: string
  checked: boolean
  onChange: (checked: boolean) => void
  trailing?: ReactNode
  disabled?: boolean
}

export function Checkbox({
  label,
  subtitle,
  checked,
  onChange,
  trailing,
  disabled = false,
}: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic()
        onChange(!checked)
      }}
      className={`min-h-12 flex-row items-center gap-3 py-2 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-sm border-[1.5px] ${checked ? 'border-primary bg-primary' : 'border-borderStrong bg-surface'}`}
      >
        {checked && <Icon name="checkmark" size={16} color="onPrimary" />}
      </View>
      <ControlLabel label={label} subtitle={subtitle} />
      {trailing}
    </Pressable>
  )
}
