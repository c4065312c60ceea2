import { View } from 'react-native'

import type { Booking, Timeline } from '@/api/generated'
import { useTimelineEdits } from '@/api/timelines'
import { Alert, Button, Card, Link, Text } from '@/components'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { getFinishAt, listAppointments, listLateAppointments } from './progress'
import { MAX_STEP_MIN } from './TimingFields'

const DELAY_STEPS_MIN = [5, 10, 15]

type Props = { booking: Booking; timeline: Timeline }

export function DelayCard({ booking, timeline }: Props) {
  const format = useFormatters()
  const { updateTimeline } = useTimelineEdits()
  const { delay_min: delayMin } = timeline
  const { date } = format.toWallClock(booking.end_at)
  const lateAppointments = listLateAppointments(
    listAppointments(booking, timeline),
    (minuteOfDay) => format.toInstant(date, minuteOfDay),
  )
  const setDelay = (delay_min: number) => updateTimeline(timeline, { delay_min })

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="bodyStrong" color={delayMin > 0 ? 'warning' : 'text'}>
            {delayMin > 0 ? `Running ${formatDuration(delayMin)} late` : 'Running late?'}
          </Text>
          <Text variant="small" color="textSecondary">
            {delayMin > 0
              ? `Finishing at ${format.formatTime(getFinishAt(booking, timeline))}, not ${format.formatTime(booking.end_at)}`
              : 'Shift everyone who isn’t done yet.'}
          </Text>
        </View>
        {delayMin > 0 && <Link label="Caught up" onPress={() => setDelay(0)} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {DELAY_STEPS_MIN.map((stepMin) => (
          <Button
            key={stepMin}
            className="grow"
            variant="tonal"
            size="small"
            label={`+${stepMin} min`}
            accessibilityLabel={`Running ${stepMin} minutes late`}
            disabled={delayMin + stepMin > MAX_STEP_MIN}
            onPress={() => setDelay(delayMin + stepMin)}
          />
        ))}
      </View>
      {lateAppointments.map(({ member, endAt }) => (
        <Alert
          key={member.id}
          tone="warning"
          message={`${member.name} must be ready by ${format.formatMinuteOfDay(member.ready_by_min ?? 0)}, but now finishes at ${format.formatTime(endAt)}.`}
        />
      ))}
    </Card>
  )
}
