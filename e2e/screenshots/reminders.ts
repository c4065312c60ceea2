import { updateReminderSettings } from '@/api/generated'

import { defineScenarios } from '../harness'

defineScenarios([
  { name: 'list', path: '/reminders' },
  ...['appointment', 'paperwork', 'payment', 'overdue', 'summary'].map((kind) => ({
    name: kind,
    path: `/reminders/${kind}`,
  })),
  {
    name: 'off',
    path: '/reminders/overdue',
    account: 'new',
    prepare: ({ client }) => updateReminderSettings({ client, body: { overdue_enabled: false } }),
  },
  {
    name: 'offline',
    path: '/reminders',
    state: 'offline',
    steps: (page) => page.getByRole('button', { name: /Appointment/ }).click(),
  },
  { name: 'loading', path: '/reminders', state: 'loading' },
  { name: 'error', path: '/reminders', state: 'error' },
])
