import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Link } from './Link'
import { Text } from './Text'

type Props = {
  title: string
  detail?: string
  action?: { label: string; onPress: () => void; accessibilityLabel?: string }
  trailing?: ReactNode
}

/** Its margins combine with ScreenLayout's 12-point gap to leave 20 above and 8 below. */
export function SectionHeader({ title, detail, action, trailing }: Props) {
  return (
    <View className="-mb-1 mt-2 flex-row items-center gap-2">
      <Text role="heading" variant="title3" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {detail ? (
        <Text
          variant="small"
          color="textSecondary"
          numberOfLines={2}
          className="max-w-[55%] text-right"
        >
          {detail}
        </Text>
      ) : null}
      {trailing}
      {action && <Link {...action} className="-my-2.5" />}
    </View>
  )
}
