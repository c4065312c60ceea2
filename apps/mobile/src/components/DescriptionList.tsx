import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

type Props = { items: { label: string; value: ReactNode }[] }

/** Omits the items whose value is empty. */
export function DescriptionList({ items }: Props) {
  return (
    <View className="gap-4">
      {items
        .filter(({ value }) => value || value === 0)
        .map(({ label, value }, index) => (
          <View key={index} className="items-start gap-1">
            <Text variant="overline" color="textSecondary">
              {label}
            </Text>
            {typeof value === 'object' ? (
              value
            ) : (
              <Text weight="medium" selectable className="max-w-full">
                {value}
              </Text>
            )}
          </View>
        ))}
    </View>
  )
}
