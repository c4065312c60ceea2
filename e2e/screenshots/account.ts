import { requestExport } from '@/api/generated'

import { defineScenarios } from '../harness'

const UNKNOWN_CODE = 'x'.repeat(43)

defineScenarios([
  { name: 'account', path: '/account' },
  { name: 'account-offline', path: '/account', state: 'offline' },
  { name: 'confirm-email-expired', path: `/confirm-email?code=${UNKNOWN_CODE}` },
  {
    name: 'confirm-email-error',
    path: `/confirm-email?code=${UNKNOWN_CODE}`,
    state: 'error',
    statePaths: /email/,
  },
  { name: 'change-email', path: '/account/email' },
  { name: 'change-password', path: '/account/password' },
  { name: 'export', path: '/account/export' },
  {
    name: 'export-progress',
    path: '/account',
    steps: async (page) => {
      await page.route('**/export', (route) =>
        route.fulfill({
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { status: 'pending', progress_percent: 42 },
        }),
      )
      await page.getByRole('button', { name: /^Export your data/ }).click()
    },
  },
  {
    name: 'export-ready',
    path: '/account/export',
    account: 'new',
    prepare: ({ client }) => requestExport({ client }),
    steps: (page) => page.getByText('Your export is ready').waitFor(),
  },
  { name: 'export-loading', path: '/account/export', state: 'loading' },
  { name: 'export-error', path: '/account/export', state: 'error' },
  { name: 'delete-account', path: '/delete-account' },
  { name: 'delete-account-page', surface: 'public', path: '/delete-account' },
])
