import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native'

import type { Booking } from '@/api/generated'
import { getMemberClientId } from '@/api/partyMembers'
import { Avatar, HatchedBlock, Icon, Text, useTextScale } from '@/components'
import { useMemberAllergies } from '@/features/party/useMemberAllergies'
import { removeDayPeriod } from '@/formatting/dayPeriod'
import { addMinutesToInstant } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { sizes } from '@/theme'

import type { TimelineDraft } from './draft'
import type { Plan } from './plan'
import { PauseBlock, PersonBlock } from './TaskBlocks'
import type { TaskPosition } from './tasks'

const AXIS_WIDTH = 44
const COLUMN_GAP = 6
const MIN_COLUMN_WIDTH = 126
const MIN_TARGET_HEIGHT = 48
const MIN_POINTS_PER_MINUTE = 1.9
const MAX_POINTS_PER_MINUTE = 3.2
const HEADING_HEIGHT = 48
const MIN_LABELLED_SPARE_MIN = 15

type Props = {
  booking: Booking
  draft: TimelineDraft
  plan: Plan
  onPressTask: (position: TaskPosition) => void
  onPressArtist: () => void
}

/** Scales the grid so that its shortest task is large enough to tap. */
function getPointsPerMinute(plan: Plan): number {
  const shortestMin = Math.min(...plan.schedules.flat().map((task) => task.durationMin))
  const points = Math.max(MIN_POINTS_PER_MINUTE, MIN_TARGET_HEIGHT / shortestMin)
  return Math.min(MAX_POINTS_PER_MINUTE, points)
}

export function TimelineGrid({ booking, draft, plan, onPressTask, onPressArtist }: Props) {
  const format = useFormatters()
  const { width } = useWindowDimensions()
  const textScale = useTextScale()
  const getAllergies = useMemberAllergies(booking)
  const { artist_names: artistNames } = draft.options

  const pointsPerMinute = getPointsPerMinute(plan) * textScale
  const axisWidth = AXIS_WIDTH * textScale
  const headingHeight = HEADING_HEIGHT * textScale
  const availableWidth = width - 2 * sizes.gutter - axisWidth + COLUMN_GAP
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH * textScale,
    availableWidth / artistNames.length - COLUMN_GAP,
  )
  const toInstant = (offsetMin: number) => addMinutesToInstant(draft.readyBy, offsetMin)
  // The header shows the day period, which would crowd the axis and the blocks.
  const formatClock = (offsetMin: number) =>
    removeDayPeriod(format.formatTime(toInstant(offsetMin)))
  const formatRange = (startMin: number, endMin: number) =>
    `${formatClock(startMin)}–${formatClock(endMin)}`

  const firstHourMin =
    plan.startMin + ((60 - (format.toWallClock(toInstant(plan.startMin)).minuteOfDay % 60)) % 60)
  const hourCount = Math.ceil((plan.touchUpStartMin - firstHourMin) / 60)
  const hourOffsets = Array.from({ length: hourCount }, (_, index) => firstHourMin + index * 60)

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <AxisLabel width={axisWidth} text={formatClock(plan.arrivalMin)} isStrong />
        <HatchedBlock className="min-h-9 flex-1 justify-center rounded-md px-3 py-1">
          <Text variant="small" color="textSecondary">
            {plan.arrivalMin < plan.startMin
              ? `Arrive and set up · ${formatRange(plan.arrivalMin, plan.startMin)}`
              : 'Arrive'}
          </Text>
        </HatchedBlock>
      </View>

      <View className="flex-row">
        <View aria-hidden style={{ width: axisWidth }}>
          {hourOffsets.map((offsetMin) => (
            <View
              key={offsetMin}
              className="absolute"
              style={{ top: headingHeight + (offsetMin - plan.startMin) * pointsPerMinute - 8 }}
            >
              <AxisLabel width={axisWidth} text={formatClock(offsetMin)} />
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          className="-mr-5 flex-1"
          contentContainerStyle={{ gap: COLUMN_GAP, paddingRight: sizes.gutter }}
        >
          {plan.schedules.map((tasks, artistIndex) => {
            const artistName = artistNames[artistIndex] ?? ''
            const endMin = tasks.at(-1)?.endMin ?? plan.startMin
            const spareMin = plan.touchUpStartMin - endMin
            return (
              <View key={artistIndex} style={{ width: columnWidth }}>
                <Pressable
                  role="button"
                  aria-label={`Artist ${artistIndex + 1}, ${artistName}`}
                  onPress={onPressArtist}
                  className="flex-row items-center gap-2 active:opacity-70"
                  style={{ height: headingHeight }}
                >
                  <Avatar
                    name={artistName}
                    size={32}
                    variant={artistIndex % 2 ? 'accent' : 'tonal'}
                  />
                  <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
                    {artistName}
                  </Text>
                </Pressable>
                {tasks.map((task, taskIndex) => {
                  const member = booking.party_members.find(({ id }) => id === task.memberId)
                  const block = {
                    height: task.durationMin * pointsPerMinute,
                    timeText: formatRange(task.startMin, task.endMin),
                    onPress: () => onPressTask({ artistIndex, taskIndex }),
                  }
                  return member ? (
                    <PersonBlock
                      key={member.id}
                      {...block}
                      member={member}
                      clientId={getMemberClientId(booking, member)}
                      isLead={task.isLead}
                      allergies={getAllergies(member)}
                    />
                  ) : (
                    <PauseBlock key={taskIndex} {...block} label="Break" />
                  )
                })}
                {spareMin >= MIN_LABELLED_SPARE_MIN && (
                  <PauseBlock
                    label="Spare"
                    height={spareMin * pointsPerMinute}
                    timeText={formatRange(endMin, plan.touchUpStartMin)}
                  />
                )}
              </View>
            )
          })}
        </ScrollView>
      </View>

      {plan.touchUpStartMin < 0 && (
        <View
          accessible
          className="min-h-12 flex-row flex-wrap items-center gap-x-2 rounded-md border border-accentBorder bg-accentSoft px-3 py-3"
          style={{ marginLeft: axisWidth }}
        >
          <Icon name="sparkles-outline" size={18} color="primary" />
          <Text variant="bodyStrong" className="grow">
            Touch-ups
          </Text>
          <Text variant="small" weight="semibold" color="primary">
            {formatRange(plan.touchUpStartMin, 0)}
          </Text>
        </View>
      )}
      <View accessible className="min-h-9 flex-row items-center">
        <AxisLabel width={axisWidth} text={formatClock(0)} isStrong />
        <View className="mr-2 h-0.5 flex-1 bg-accent" />
        <Icon name="flag" size={14} color="primary" />
        <Text variant="small" weight="semibold" color="primary" className="ml-1">
          Ready for photos
        </Text>
      </View>
    </View>
  )
}

function AxisLabel({ text, width, isStrong }: { text: string; width: number; isStrong?: boolean }) {
  return (
    <View style={{ width }}>
      <Text
        variant="caption"
        weight={isStrong ? 'semibold' : 'regular'}
        color={isStrong ? 'primary' : 'textSecondary'}
      >
        {text}
      </Text>
    </View>
  )
}
