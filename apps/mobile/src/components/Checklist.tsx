import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from './Icon'
import { ListCard } from './ListCard'
import { ListItem } from './ListItem'
import { Text } from './Text'

export type ChecklistItem = {
  key?: string
  label: string
  isDone: boolean
  subtitle?: string
  detail?: string
  trailing?: ReactNode
  onPress?: () => void
}

type Props = { items: ChecklistItem[] }

export function Checklist({ items }: Props) {
  return (
    <ListCard>
      {items.map(({ key, label, isDone, subtitle, detail, trailing, onPress }) => (
        <ListItem
          key={key ?? label}
          dense
          title={label}
          subtitle={subtitle}
          onPress={onPress}
          leading={
            <View accessible role="img" aria-label={isDone ? 'Done' : 'To do'}>
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isDone ? 'success' : 'warning'}
              />
            </View>
          }
          trailing={
            trailing ??
            (detail ? (
              <Text variant="small" color="textSecondary" className="max-w-[50%] text-right">
                {detail}
              </Text>
            ) : null)
          }
        />
      ))}
    </ListCard>
  )
}
