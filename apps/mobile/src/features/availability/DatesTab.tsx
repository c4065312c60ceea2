import { useBlockedDatesQuery } from '@/api/blockedDates'
import { useExtraHoursQuery } from '@/api/extraHours'
import type { BlockedDate, ExtraHours } from '@/api/generated'
import {
  Link,
  ListCard,
  ListItem,
  ListSkeleton,
  QueryBoundary,
  SectionHeader,
  Text,
  useSheetState,
} from '@/components'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

import { ExtraHoursSheet } from './ExtraHoursSheet'
import { TimeOffSheet } from './TimeOffSheet'
import { formatPeriod } from './weeklyHours'

export function DatesTab() {
  return (
    <>
      <TimeOffSection />
      <ExtraHoursSection />
    </>
  )
}

function formatDates({ date, end_date }: BlockedDate, format: Formatters): string {
  if (end_date === null) return format.formatDate(date, 'weekday')
  return `${format.formatDate(date, 'medium')} – ${format.formatDate(end_date, 'medium')}`
}

function describeTimeOff({ start_min, end_min, reason }: BlockedDate): string {
  const isAllDay = start_min === null || end_min === null
  const timeText = isAllDay ? 'All day' : formatPeriod({ start_min, end_min })
  return reason ? `${timeText} · ${reason}` : timeText
}

function TimeOffSection() {
  const format = useFormatters()
  const blockedDatesQuery = useBlockedDatesQuery()
  const sheet = useSheetState<BlockedDate | null>()

  return (
    <>
      <SectionHeader title="Time off" />
      <Text variant="small" color="textSecondary">
        Close a day, a holiday or a few hours to new bookings.
      </Text>
      <QueryBoundary compact query={blockedDatesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(blockedDates) => (
          <ListCard>
            {blockedDates
              .filter(({ date, end_date }) => (end_date ?? date) >= format.getToday())
              .map((blockedDate) => (
                <ListItem
                  key={blockedDate.id}
                  icon={blockedDate.end_date ? 'airplane-outline' : 'moon-outline'}
                  title={formatDates(blockedDate, format)}
                  subtitle={describeTimeOff(blockedDate)}
                  onPress={() => sheet.open(blockedDate)}
                />
              ))}
            <Link
              icon="add-circle-outline"
              label="Add time off"
              className="my-1"
              onPress={() => sheet.open(null)}
            />
          </ListCard>
        )}
      </QueryBoundary>
      <TimeOffSheet
        key={sheet.key}
        blockedDate={sheet.subject ?? null}
        visible={sheet.visible}
        onClose={sheet.close}
      />
    </>
  )
}

function ExtraHoursSection() {
  const format = useFormatters()
  const extraHoursQuery = useExtraHoursQuery()
  const sheet = useSheetState<ExtraHours | null>()

  return (
    <>
      <SectionHeader title="Extra hours" />
      <Text variant="small" color="textSecondary">
        Open early, late or on a day off, for one date only.
      </Text>
      <QueryBoundary compact query={extraHoursQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(allExtraHours) => (
          <ListCard>
            {allExtraHours
              .filter(({ date }) => date >= format.getToday())
              .map((extraHours) => (
                <ListItem
                  key={extraHours.id}
                  icon="sunny-outline"
                  title={format.formatDate(extraHours.date, 'weekday')}
                  subtitle={formatPeriod(extraHours)}
                  onPress={() => sheet.open(extraHours)}
                />
              ))}
            <Link
              icon="add-circle-outline"
              label="Add extra hours"
              className="my-1"
              onPress={() => sheet.open(null)}
            />
          </ListCard>
        )}
      </QueryBoundary>
      <ExtraHoursSheet
        key={sheet.key}
        extraHours={sheet.subject ?? null}
        visible={sheet.visible}
        onClose={sheet.close}
      />
    </>
  )
}
