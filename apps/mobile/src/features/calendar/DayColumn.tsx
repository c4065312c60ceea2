import { router } from 'expo-router'
import { Pressable, View, type DimensionValue } from 'react-native'

import { HatchedBlock, Icon, Text, type IconName } from '@/components'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { findStartInHour, type DayEntry, type DayLayout } from './dayLayout'
import { EventBlock } from './EventBlock'
import { getBlockStyle, getOffset, HOURS } from './gridMetrics'

const MIN_LABELLED_MIN = 20

type Props = { day: DayLayout; isNarrow: boolean; nowMin: number | null }

export function DayColumn({ day, isNarrow, nowMin }: Props) {
  const format = useFormatters()

  function renderHour(hour: number) {
    const startMin = findStartInHour(day, hour)
    return (
      <Pressable
        key={hour}
        role="button"
        aria-label={`Book ${format.formatDate(day.date, 'long')} at ${format.formatMinuteOfDay(startMin)}`}
        onPress={() =>
          router.push({
            pathname: '/bookings/new',
            params: { start_at: format.toInstant(day.date, startMin) },
          })
        }
        className="flex-1 border-t border-border active:bg-primarySoft"
      />
    )
  }

  return (
    <View className={`flex-1 ${isNarrow ? 'border-l border-border' : ''}`}>
      {HOURS.map(renderHour)}
      {/* Drawn before the blocks, so that it crosses no label. Its dot is drawn after them. */}
      {nowMin !== null && (
        <View
          testID="now-line"
          className="absolute -left-1 right-0.5 -mt-px h-0.5 bg-text"
          style={{ top: getOffset(nowMin), pointerEvents: 'none' }}
        />
      )}
      {day.timeOff.map(({ id, reason, startMin, endMin }) => (
        <TimeBlock
          key={id}
          startMin={startMin}
          endMin={endMin}
          icon="moon-outline"
          label={isNarrow ? null : ['Time off', reason].filter(Boolean).join(' · ')}
        />
      ))}
      {day.entries.map((entry) => (
        <EntryBlocks key={entry.booking.id} entry={entry} isNarrow={isNarrow} />
      ))}
      {nowMin !== null && (
        <View
          className="absolute -left-1.5 -mt-1.5 h-3 w-3 rounded-full border-2 border-background bg-text"
          style={{ top: getOffset(nowMin), pointerEvents: 'none' }}
        />
      )}
    </View>
  )
}

function toPercent(fraction: number): DimensionValue {
  return `${String(fraction * 100)}%` as DimensionValue
}

function EntryBlocks({ entry, isNarrow }: { entry: DayEntry; isNarrow: boolean }) {
  const { booking, columnIndex, columnCount } = entry
  const formatLabel = (name: string, minuteCount: number) =>
    isNarrow || columnCount > 2 ? null : `${name} · ${formatDuration(minuteCount)}`

  return (
    <View
      className="absolute inset-y-0 px-px"
      style={{
        left: toPercent(columnIndex / columnCount),
        width: toPercent(1 / columnCount),
        pointerEvents: 'box-none',
      }}
    >
      <View className="flex-1" style={{ pointerEvents: 'box-none' }}>
        <TimeBlock
          startMin={entry.busyStartMin}
          endMin={entry.startMin}
          icon="car-outline"
          label={formatLabel('Travel there', booking.travel_before_min)}
        />
        <TimeBlock
          startMin={entry.endMin}
          endMin={entry.bufferEndMin}
          icon="hourglass-outline"
          label={formatLabel('Buffer', booking.buffer_min)}
        />
        <TimeBlock
          startMin={entry.bufferEndMin}
          endMin={entry.busyEndMin}
          icon="car-outline"
          label={formatLabel('Travel back', booking.travel_after_min)}
        />
        {entry.startMin < entry.endMin && <EventBlock entry={entry} isNarrow={isNarrow} />}
      </View>
    </View>
  )
}

type TimeBlockProps = { startMin: number; endMin: number; icon: IconName; label: string | null }

function TimeBlock({ startMin, endMin, icon, label }: TimeBlockProps) {
  if (endMin <= startMin) return null

  return (
    <HatchedBlock
      className="justify-center px-2"
      style={{ ...getBlockStyle(startMin, endMin), pointerEvents: 'none' }}
    >
      {label !== null && endMin - startMin >= MIN_LABELLED_MIN && (
        <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-sm bg-hatchFill px-1">
          <Icon name={icon} size={13} color="textSecondary" />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            className="shrink"
          >
            {label}
          </Text>
        </View>
      )}
    </HatchedBlock>
  )
}
