import type { ReminderPreview, ReminderSettings } from '@/api/generated'
import { zReminderSettingsUpdate } from '@/api/generated/zod.gen'
import { createRecordFields } from '@/api/records'
import { colors } from '@/theme'

import { validateBody } from '../collection'
import type { FakeApi } from '../FakeApi'
import type { Routes } from '../routing'
import { getBusiness } from './business'

const APPOINTMENT_PREVIEW: ReminderPreview = {
  kind: 'appointment',
  brand_color: colors.primary,
  on_brand_color: colors.onPrimary,
  subject: 'Reminder: your booking',
  heading: 'See you soon',
  paragraphs: ['Here’s a reminder of your booking.'],
  details: [{ label: 'What', value: 'Event makeup' }],
  link_label: 'View your booking',
  footnote: '',
}

function getSettings(api: FakeApi): ReminderSettings {
  const { id } = getBusiness(api)
  return (
    api.find('reminder_settings', id) ??
    api.insert('reminder_settings', {
      ...createRecordFields(id),
      send_hour: 9,
      appointment_enabled: true,
      appointment_days: 1,
      paperwork_enabled: true,
      paperwork_days: 3,
      payment_enabled: true,
      payment_days: 2,
      overdue_enabled: true,
      overdue_days: 3,
      summary_enabled: true,
      summary_hour: 18,
    })
  )
}

export const reminderRoutes: Routes = {
  'GET /reminder-settings': (_request, api) => getSettings(api),
  'PATCH /reminder-settings': ({ body }, api) => {
    validateBody(zReminderSettingsUpdate, body)
    return api.update('reminder_settings', getSettings(api).id, body)
  },
  'GET /reminder-previews': () => ({ items: [APPOINTMENT_PREVIEW] }),
}
