import { View } from 'react-native'

import { ListCard, ListItem, Text, useSheetState } from '@/components'

import { DayHoursSheet } from './DayHoursSheet'
import {
  formatPeriod,
  listDayPeriods,
  listWeekdays,
  type Period,
  type Weekday,
  type WeeklyWindow,
} from './weeklyHours'

type Props = {
  windows: readonly WeeklyWindow[]
  /** `periods` replaces the hours of each of `weekdays`. */
  onChange: (weekdays: number[], periods: Period[]) => void
}

export function WeeklyHoursCard({ windows, onChange }: Props) {
  const sheet = useSheetState<Weekday & { periods: Period[] }>()
  const days = listWeekdays().map((day) => ({
    ...day,
    periods: listDayPeriods(windows, day.weekday),
  }))

  return (
    <>
      <ListCard>
        {days.map((day) => (
          <ListItem
            key={day.weekday}
            title={day.name}
            titleColor={day.periods.length > 0 ? 'text' : 'textSecondary'}
            trailing={<PeriodList periods={day.periods} />}
            onPress={() => sheet.open(day)}
          />
        ))}
      </ListCard>
      {sheet.subject && (
        <DayHoursSheet
          key={sheet.key}
          day={sheet.subject}
          visible={sheet.visible}
          onSave={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  )
}

function PeriodList({ periods }: { periods: Period[] }) {
  if (periods.length === 0) {
    return (
      <Text variant="label" color="textSecondary">
        Closed
      </Text>
    )
  }
  return (
    <View className="gap-1">
      {periods.map((period) => (
        <Text key={period.start_min} variant="label" weight="medium">
          {formatPeriod(period)}
        </Text>
      ))}
    </View>
  )
}
