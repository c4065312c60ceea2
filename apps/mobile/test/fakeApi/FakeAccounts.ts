import type { TokenPair } from '@/api/generated'
import { createId } from '@/offline/ids'

import { HttpError } from './routing'

export type FakeUser = { id: string; email: string; password: string | null; isVerified: boolean }
type Login = TokenPair & { user: FakeUser }

export class FakeAccounts {
  readonly users: FakeUser[] = []
  /** The mailed links, newest last. */
  readonly mailbox: { email: string; code: string; isUsed: boolean }[] = []
  logins: Login[] = []

  addUser(values: Partial<FakeUser> & { email: string }): FakeUser {
    const user = { id: createId(), password: null, isVerified: true, ...values }
    this.users.push(user)
    return user
  }

  findUser(email: unknown): FakeUser | undefined {
    return this.users.find((user) => user.email === String(email).toLowerCase())
  }

  mailCode(email: string): void {
    this.mailbox.push({ email, code: createId(), isUsed: false })
  }

  redeemCode(code: unknown): FakeUser {
    const mail = this.mailbox.find((candidate) => candidate.code === code && !candidate.isUsed)
    const user = this.findUser(mail?.email)
    if (!mail || !user) throw new HttpError(401, 'code_invalid')
    mail.isUsed = true
    user.isVerified = true
    return user
  }

  createLogin(user: FakeUser): TokenPair {
    const tokens = { access_token: createId(), refresh_token: createId() }
    this.logins.push({ ...tokens, user })
    return tokens
  }

  /** Returns the user of the login that ended, if there was one. */
  endLogin(refreshToken: unknown): FakeUser | undefined {
    const ended = this.logins.find((login) => login.refresh_token === refreshToken)
    this.logins = this.logins.filter((login) => login !== ended)
    return ended?.user
  }

  authenticate(authorization: string | undefined): FakeUser {
    const login = this.logins.find(({ access_token }) => authorization === `Bearer ${access_token}`)
    if (!login) throw new HttpError(401, 'token_invalid')
    return login.user
  }

  /** Refresh tokens keep working. */
  expireAccessTokens(): void {
    this.logins = this.logins.map((login) => ({ ...login, access_token: createId() }))
  }

  endAllLogins(): void {
    this.logins = []
  }
}
