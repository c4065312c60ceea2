import { View } from 'react-native'

import { BottomSheet } from './BottomSheet'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { ListItem } from './ListItem'

export type SheetAction = {
  label: string
  onPress: () => void
  icon?: IconName
  subtitle?: string
  destructive?: boolean
  disabled?: boolean
}

type Props = {
  visible: boolean
  onClose: () => void
  title?: string
  message?: string
  actions: SheetAction[]
}

/** Closes itself before it runs the selected action. */
export function ActionSheet({ actions, ...sheet }: Props) {
  return (
    <BottomSheet {...sheet}>
      <View>
        {actions.map(({ label, onPress, icon, subtitle, destructive, disabled }, index) => (
          <ListItem
            key={index}
            title={label}
            subtitle={subtitle}
            titleColor={destructive ? 'danger' : 'text'}
            leading={icon && <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} />}
            showChevron={false}
            disabled={disabled}
            onPress={() => {
              sheet.onClose()
              onPress()
            }}
          />
        ))}
      </View>
    </BottomSheet>
  )
}
