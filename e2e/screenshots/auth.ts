import type { Page } from '@playwright/test'

import { createEmail, defineScenarios } from '../harness'

const UNKNOWN_CODE = 'x'.repeat(43)

async function submitSignIn(page: Page) {
  await page.getByLabel('Email', { exact: true }).fill(createEmail())
  await page.getByLabel('Password', { exact: true }).fill('not-the-password')
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  await page.getByRole('alert').waitFor()
}

defineScenarios([
  { name: 'sign-in', path: '/sign-in', account: 'signed-out' },
  { name: 'wrong-password', path: '/sign-in', account: 'signed-out', steps: submitSignIn },
  {
    name: 'offline',
    path: '/sign-in',
    account: 'signed-out',
    state: 'offline',
    steps: submitSignIn,
  },
  { name: 'sign-up', path: '/sign-up', account: 'signed-out' },
  {
    name: 'sign-up-invalid',
    path: '/sign-up',
    account: 'signed-out',
    steps: (page) => page.getByRole('button', { name: 'Create account' }).click(),
  },
  {
    name: 'check-mail',
    path: '/check-mail?email=maren@okaforbeauty.example&purpose=sign-up',
    account: 'signed-out',
  },
  { name: 'forgot-password', path: '/forgot-password', account: 'signed-out' },
  { name: 'reset-password', path: `/reset-password?code=${UNKNOWN_CODE}`, account: 'signed-out' },
  { name: 'expired-link', path: `/verify?code=${UNKNOWN_CODE}`, account: 'signed-out' },
  { name: 'already-signed-in', path: `/verify?code=${UNKNOWN_CODE}` },
])
