import { View } from 'react-native'

import { Card, Text } from '@/components'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import type { ApplicationSchedule } from './applicationSchedule'

type Props = { schedule: ApplicationSchedule }

export function ScheduleCard({ schedule: { steps, finishAt } }: Props) {
  const format = useFormatters()
  const rows = [...steps, { label: 'Finished', startAt: finishAt, durationMin: 0 }]

  return (
    <Card className="pb-1">
      {rows.map(({ label, startAt, durationMin }, index) => {
        const isLast = index === rows.length - 1
        return (
          <View key={label} accessible className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={`h-2.5 w-2.5 rounded-full ${index === 0 || isLast ? 'bg-primary' : 'bg-accent'}`}
              />
              {!isLast && <View className="-mb-1.5 w-px flex-1 bg-accentBorder" />}
            </View>
            <Text variant="bodyStrong" color="primary" className="min-w-[72px]">
              {format.formatTime(startAt)}
            </Text>
            <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2 pb-3">
              <Text weight="medium" className="shrink">
                {label}
              </Text>
              {!isLast && (
                <Text variant="small" color="textSecondary">
                  {formatDuration(durationMin)}
                </Text>
              )}
            </View>
          </View>
        )
      })}
    </Card>
  )
}
