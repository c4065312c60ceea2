import { Pressable, View } from 'react-native'

import { Badge, Icon, Link, Text } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { countConflicts, listAppointments, type DayLayout } from './dayLayout'

type Props = {
  period: string
  days: DayLayout[] | undefined
  onChooseDate: () => void
  onReturnToToday?: () => void
}

export function CalendarSummary({ period, days, onChooseDate, onReturnToToday }: Props) {
  const { zoneNote } = useFormatters()
  const bookings = new Set(days?.flatMap(listAppointments).map((entry) => entry.booking))
  const conflictCount = countConflicts(days ?? [])
  const details = [days && formatCount(bookings.size, 'booking'), zoneNote].filter(Boolean)

  return (
    <View className="-my-2 flex-row items-center gap-3">
      <Pressable
        role="button"
        aria-label={`${[period, ...details].join(', ')}. Go to date`}
        onPress={onChooseDate}
        className="min-h-11 flex-1 flex-row items-center gap-1 active:opacity-60"
      >
        <Text
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          <Text weight="semibold" color="text" maxFontSizeMultiplier={1.3}>
            {period}
          </Text>
          {details.map((detail) => ` · ${String(detail)}`)}
        </Text>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Pressable>
      {conflictCount > 0 && (
        <Badge tone="danger" icon="alert-circle" label={formatCount(conflictCount, 'conflict')} />
      )}
      {onReturnToToday && <Link label="Today" onPress={onReturnToToday} />}
    </View>
  )
}
