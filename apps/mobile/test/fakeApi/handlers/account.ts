import type { Account, Export } from '@/api/generated'
import { createRecordFields } from '@/api/records'

import type { FakeAccounts, FakeUser } from '../FakeAccounts'
import { HttpError, type Routes } from '../routing'

function makeExport(values: Partial<Export> = {}): Export {
  return {
    ...createRecordFields(undefined),
    status: 'pending',
    progress_percent: 0,
    byte_count: null,
    expires_at: '2099-01-01T00:00:00Z',
    ...values,
  }
}

function describeAccount(accounts: FakeAccounts, user: FakeUser): Account {
  return {
    id: user.id,
    email: user.email,
    has_password: user.password !== null,
    other_session_count: accounts.logins.filter((login) => login.user === user).length - 1,
  }
}

function confirmPassword(user: FakeUser, password: unknown): void {
  if (user.password === null || user.password !== password) {
    throw new HttpError(403, 'wrong_password')
  }
}

export const accountRoutes: Routes = {
  'GET /auth/legal-links': () => ({ privacy_url: null, terms_url: null }),
  'GET /account': ({ headers }, { accounts }) =>
    describeAccount(accounts, accounts.authenticate(headers.authorization)),
  'POST /account/password': ({ headers, body }, { accounts }) => {
    const user = accounts.authenticate(headers.authorization)
    confirmPassword(user, body.current_password)
    user.password = String(body.password)
  },
  'POST /account/sign-out-others': ({ headers }, { accounts }) => {
    const user = accounts.authenticate(headers.authorization)
    accounts.logins = accounts.logins.filter(
      (login) => login.user !== user || headers.authorization === `Bearer ${login.access_token}`,
    )
  },
  'POST /account/deletion-link': ({ headers }, { accounts }) => {
    const { email } = accounts.authenticate(headers.authorization)
    accounts.mailCode(email)
    return { email }
  },
  'POST /account/delete': ({ headers, body }, { accounts }) => {
    const user = accounts.authenticate(headers.authorization)
    if (body.code) accounts.redeemCode(body.code)
    else confirmPassword(user, body.password)
    accounts.users.splice(accounts.users.indexOf(user), 1)
    accounts.logins = accounts.logins.filter((login) => login.user !== user)
  },
  'GET /export': () => {
    throw new HttpError(404, 'not_found')
  },
  'POST /export': (_request, api) => {
    const dataExport = makeExport()
    api.setRoute('GET /export', () => dataExport)
    return dataExport
  },
}
