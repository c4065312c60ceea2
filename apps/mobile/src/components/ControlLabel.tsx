import { View } from 'react-native'

import { Text } from './Text'

type Props = { label: string; subtitle?: string }

/** The text of a checkbox, radio, switch or stepper row. */
export function ControlLabel({ label, subtitle }: Props) {
  return (
    <View className="flex-1">
      <Text weight="medium">{label}</Text>
      {subtitle ? (
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  )
}
