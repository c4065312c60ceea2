import { Redirect, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'

import type { ReminderSettings } from '@/api/generated'
import {
  useReminderPreviewsQuery,
  useReminderSettingsEdits,
  useReminderSettingsQuery,
  type ReminderKind,
} from '@/api/reminders'
import {
  Card,
  CardSkeleton,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  Select,
  Switch,
  Text,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { MailPreview } from './MailPreview'
import { isReminderKind, listTimingOptions, REMINDER_KINDS } from './reminderKinds'

export function ReminderScreen() {
  const { kind } = useLocalSearchParams<{ kind: string }>()
  const query = useReminderSettingsQuery()
  if (!isReminderKind(kind)) return <Redirect href="/reminders" />

  return (
    <ScreenLayout navigation="back" overline="Reminder" title={REMINDER_KINDS[kind].title}>
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {(settings) => (
          <>
            <SettingsCard kind={kind} settings={settings} />
            <SectionHeader title="Preview" detail="With sample details" />
            <PreviewSection kind={kind} />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function SettingsCard({ kind, settings }: { kind: ReminderKind; settings: ReminderSettings }) {
  const format = useFormatters()
  const { updateReminderSettings } = useReminderSettingsEdits()
  const { rules, timingField } = REMINDER_KINDS[kind]
  const enabledField = `${kind}_enabled` as const

  return (
    <Card padded={false} className="px-4 pb-4 pt-1">
      <Switch
        label="Send this email"
        value={settings[enabledField]}
        onChange={(isEnabled) => updateReminderSettings(settings, { [enabledField]: isEnabled })}
      />
      <View className="gap-3">
        {settings[enabledField] && (
          <Select
            label="When"
            options={listTimingOptions(kind, format)}
            value={settings[timingField]}
            onChange={(value) => updateReminderSettings(settings, { [timingField]: value })}
          />
        )}
        <Text variant="small" color="textSecondary">
          {rules}
        </Text>
      </View>
    </Card>
  )
}

function PreviewSection({ kind }: { kind: ReminderKind }) {
  const query = useReminderPreviewsQuery()

  return (
    <QueryBoundary compact query={query} skeleton={<CardSkeleton />}>
      {(previews) => {
        const preview = previews.find((candidate) => candidate.kind === kind)
        return preview && <MailPreview preview={preview} />
      }}
    </QueryBoundary>
  )
}
