import { router } from 'expo-router'
import { Pressable, View } from 'react-native'

import { useActivityEdits } from '@/api/activities'
import type { Activity } from '@/api/generated'
import { IconTile, Text, useToast } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useSession } from '@/session/SessionProvider'

import { getActivityPath } from './activityPaths'
import { describeActivity, describeAge, PRESENTATIONS } from './activityText'

type Props = { activity: Activity }

export function ActivityRow({ activity }: Props) {
  const format = useFormatters()
  const showToast = useToast()
  const { account } = useSession()
  const { markRead } = useActivityEdits()
  const { icon, tone, label } = PRESENTATIONS[activity.kind]
  const description = describeActivity(activity, format)
  const age = describeAge(activity, format)

  function openRecord() {
    markRead(activity)
    const path = getActivityPath(activity, account?.email)
    if (path) router.push(path)
    else showToast({ message: `None of your records has the address ${activity.name}.` })
  }

  return (
    <Pressable
      role="button"
      aria-label={`${activity.is_read ? '' : 'Unread. '}${activity.name}. ${label} ${description}. ${age}`}
      onPress={openRecord}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <IconTile round size={40} icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text
            weight={activity.is_read ? 'medium' : 'bold'}
            numberOfLines={2}
            className="min-w-0 flex-1"
          >
            {activity.name}
          </Text>
          <Text variant="caption" color={activity.is_read ? 'textSecondary' : 'primary'}>
            {age}
          </Text>
          {!activity.is_read && <View className="h-2 w-2 rounded-full bg-primary" />}
        </View>
        <Text variant="small" color={activity.is_read ? 'textSecondary' : 'text'} numberOfLines={3}>
          {label} {description}
        </Text>
      </View>
    </Pressable>
  )
}
