import { router } from 'expo-router'
import { Pressable, View } from 'react-native'

import { isHold } from '@/api/bookingRules'
import { AvatarGroup, Badge, Icon, Text, useTextScale, type IconName } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import type { ColorName } from '@/theme'

import { MIN_DRAWN_MIN, type DayEntry } from './dayLayout'
import { describeEntry, getEntryPalette, type EntryPalette } from './entryAppearance'
import { getBlockStyle } from './gridMetrics'

const MAX_FONT_SCALE = 1.3
// Heights, at the default text size, from which each further part fits.
const TWO_LINE_HEIGHT = 46
const THREE_LINE_HEIGHT = 72
const DETAILED_HEIGHT = 116
const PARTY_HEIGHT = 160

type Props = { entry: DayEntry; isNarrow: boolean }
type ContentProps = { entry: DayEntry; palette: EntryPalette; height: number }

export function EventBlock({ entry, isNarrow }: Props) {
  const format = useFormatters()
  const textScale = Math.min(useTextScale(), MAX_FONT_SCALE)
  const palette = getEntryPalette(entry)
  const style = getBlockStyle(
    entry.startMin,
    Math.max(entry.endMin, entry.startMin + MIN_DRAWN_MIN),
  )
  const content = { entry, palette, height: style.height / textScale }

  function renderContent() {
    if (isNarrow) return <NarrowContent {...content} />
    const isDetailed = entry.columnCount === 1 && content.height >= DETAILED_HEIGHT
    return isDetailed ? <DetailedContent {...content} /> : <CompactContent {...content} />
  }

  return (
    <Pressable
      role="button"
      aria-label={describeEntry(entry, format).accessibilityLabel}
      hitSlop={{ top: 8, bottom: 8 }}
      onPress={() => router.push(`/bookings/${entry.booking.id}`)}
      className={`overflow-hidden border active:opacity-80 ${isNarrow ? 'rounded-sm' : 'rounded-md'} ${palette.className}`}
      style={style}
    >
      {renderContent()}
    </Pressable>
  )
}

function NarrowContent({ entry, palette, height }: ContentProps) {
  return (
    <View className="items-center gap-0.5 px-px py-1">
      <Text
        variant="tabLabel"
        weight="semibold"
        color={palette.title}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {entry.columnCount > 1
          ? entry.booking.client.name.slice(0, 1)
          : entry.booking.client.name.split(' ')[0]}
      </Text>
      {height >= TWO_LINE_HEIGHT && isHold(entry.booking) && (
        <Text variant="tabLabel" color={palette.overline} maxFontSizeMultiplier={1}>
          {entry.booking.hold_rank}
        </Text>
      )}
      {height >= TWO_LINE_HEIGHT && <WarningIcons entry={entry} color={palette.warning} />}
    </View>
  )
}

function CompactContent({ entry, palette, height }: ContentProps) {
  const { timeRange, note, summary } = describeEntry(entry, useFormatters())
  const addNote = (text: string) => [note, text].filter(Boolean).join(' · ')
  const hasThirdLine = height >= THREE_LINE_HEIGHT

  return (
    <View className={`px-2.5 ${height >= TWO_LINE_HEIGHT ? 'py-1.5' : 'flex-1 justify-center'}`}>
      <View className="flex-row items-center gap-1">
        <Text
          variant="small"
          weight="semibold"
          color={palette.title}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1"
        >
          {entry.booking.client.name}
        </Text>
        <WarningIcons entry={entry} color={palette.warning} />
      </View>
      {height >= TWO_LINE_HEIGHT && (
        <DetailLine text={hasThirdLine ? timeRange : addNote(timeRange)} color={palette.detail} />
      )}
      {hasThirdLine && <DetailLine text={addNote(summary)} color={palette.detail} />}
    </View>
  )
}

function DetailedContent({ entry, palette, height }: ContentProps) {
  const { booking } = entry
  const { timeRange, note, summary, location } = describeEntry(entry, useFormatters())

  return (
    <View className="flex-1 gap-1 px-3.5 py-2.5">
      <View className="min-h-6 flex-row items-center gap-2">
        <Text
          variant="overline"
          color={palette.overline}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1"
        >
          {[entry.hasConflict && 'Conflict', note, summary].filter(Boolean).join(' · ')}
        </Text>
        {entry.hasAllergy && <Badge tone="danger" icon="warning" label="Allergy" />}
      </View>
      <Text
        variant="title2"
        color={palette.title}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {booking.client.name}
      </Text>
      <DetailLine icon="time-outline" text={timeRange} color={palette.detail} />
      <DetailLine icon="location-outline" text={location} color={palette.detail} />
      {height >= PARTY_HEIGHT && booking.party_members.length > 0 && (
        <View className="flex-1 justify-end pb-1">
          <AvatarGroup
            variant="inverse"
            names={booking.party_members.map((member) => member.name)}
          />
        </View>
      )}
    </View>
  )
}

function DetailLine({ icon, text, color }: { icon?: IconName; text: string; color: ColorName }) {
  return (
    <View className="flex-row items-center gap-2">
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  )
}

function WarningIcons({ entry, color }: { entry: DayEntry; color: ColorName }) {
  return (
    <>
      {entry.hasAllergy && <Icon name="warning" size={14} color={color} />}
      {entry.hasConflict && <Icon name="alert-circle" size={15} color={color} />}
    </>
  )
}
