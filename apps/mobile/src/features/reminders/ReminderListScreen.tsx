import { router } from 'expo-router'

import { useBusiness } from '@/api/business'
import type { ReminderSettings } from '@/api/generated'
import {
  useReminderSettingsEdits,
  useReminderSettingsQuery,
  type ReminderKind,
} from '@/api/reminders'
import {
  Badge,
  Card,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  Select,
  Text,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useSession } from '@/session/SessionProvider'

import { REMINDER_KINDS, SENDING_HOURS } from './reminderKinds'

const CLIENT_KINDS: ReminderKind[] = ['appointment', 'paperwork', 'payment', 'overdue']

export function ReminderListScreen() {
  const query = useReminderSettingsQuery()

  return (
    <ScreenLayout navigation="back" title="Reminders" subtitle="Emails that go out by themselves">
      <QueryBoundary query={query}>
        {(settings) => (
          <>
            <SectionHeader title="To your clients" />
            <ListCard>
              {CLIENT_KINDS.map((kind) => (
                <ReminderRow key={kind} kind={kind} settings={settings} />
              ))}
            </ListCard>
            <SendingHourCard settings={settings} />
            <SectionHeader title="To you" />
            <ListCard>
              <ReminderRow kind="summary" settings={settings} />
            </ListCard>
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function ReminderRow({ kind, settings }: { kind: ReminderKind; settings: ReminderSettings }) {
  const format = useFormatters()
  const { icon, title, timingField, describeTiming } = REMINDER_KINDS[kind]
  const isEnabled = settings[`${kind}_enabled`]

  return (
    <ListItem
      icon={icon}
      title={title}
      subtitle={isEnabled ? describeTiming(settings[timingField], format) : 'Not sent'}
      trailing={<Badge label={isEnabled ? 'On' : 'Off'} tone={isEnabled ? 'success' : 'neutral'} />}
      onPress={() => router.push(`/reminders/${kind}`)}
    />
  )
}

function SendingHourCard({ settings }: { settings: ReminderSettings }) {
  const format = useFormatters()
  const { account } = useSession()
  const replyEmail = useBusiness().contact_email ?? account?.email
  const { updateReminderSettings } = useReminderSettingsEdits()
  const formatHour = (hour: number) => format.formatMinuteOfDay(hour * 60)

  return (
    <Card className="gap-3">
      <Select
        label={format.zoneNote ? `Send them at (${format.zoneNote})` : 'Send them at'}
        options={SENDING_HOURS.map((hour) => ({ value: hour, label: formatHour(hour) }))}
        value={settings.send_hour}
        onChange={(send_hour) => updateReminderSettings(settings, { send_hour })}
      />
      <Text variant="small" color="textSecondary">
        Nothing goes out at night. Replies come to {replyEmail}.
      </Text>
    </Card>
  )
}
