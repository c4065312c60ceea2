import { useQuery } from '@tanstack/react-query'

import { mapQueryResult, useListQuery } from '@/offline/queries'
import { useMutationQueue } from '@/offline/useMutationQueue'

import {
  getReminderSettings,
  listReminderPreviews,
  type ReminderPreview,
  type ReminderSettings,
  type ReminderSettingsUpdate,
} from './generated'

export type ReminderKind = ReminderPreview['kind']

export function useReminderSettingsQuery() {
  const query = useListQuery({
    resourceType: 'reminder_settings',
    fetchPage: async () => ({ data: { items: [(await getReminderSettings()).data] } }),
  })
  return mapQueryResult(query, ([settings]) => settings as ReminderSettings)
}

export function useReminderPreviewsQuery() {
  return useQuery({
    queryKey: ['reminder-previews'],
    queryFn: async () => (await listReminderPreviews()).data.items,
    meta: { invalidatedBy: ['reminder_settings', 'businesses'] },
  })
}

export function useReminderSettingsEdits() {
  const queue = useMutationQueue()
  return {
    updateReminderSettings({ id }: ReminderSettings, patch: ReminderSettingsUpdate) {
      queue.enqueue({
        method: 'PATCH',
        path: '/reminder-settings',
        body: patch,
        resourceType: 'reminder_settings',
        recordId: id,
        change: { type: 'update', fields: patch },
        label: 'Edit reminders',
      })
    },
  }
}
