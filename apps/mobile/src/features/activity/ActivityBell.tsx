import { router } from 'expo-router'
import { View } from 'react-native'

import { useUnreadActivityCount } from '@/api/activities'
import { IconButton, Text } from '@/components'

const MAX_BADGE_COUNT = 9

export function ActivityBell() {
  const { count, hasMore } = useUnreadActivityCount()
  const countText = `${count}${hasMore ? '+' : ''}`

  return (
    <View>
      <IconButton
        variant="inverse"
        icon="notifications-outline"
        label={count > 0 ? `Activity, ${countText} unread` : 'Activity'}
        onPress={() => router.push('/activity')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-primary bg-accent px-1"
        >
          <Text
            variant="caption"
            weight="semibold"
            color="primaryDark"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : countText}
          </Text>
        </View>
      )}
    </View>
  )
}
