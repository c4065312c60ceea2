import type { AxiosInstance } from 'axios'
import { createStore } from 'zustand'

import type { Adapters } from '@/adapters'
import { ApiError, toApiError } from '@/api/ApiError'
import { getAccount, refreshSession, signOut } from '@/api/generated'
import { createAnonymousHttp, createAuthenticatedHttp, type Credentials } from '@/api/http'
import { openAccountData, type AccountData } from '@/offline/accountData'

import {
  loadDeviceId,
  readPendingRevocation,
  readSession,
  writePendingRevocation,
  writeSession,
  type SessionAccount,
  type SessionStorages,
  type StoredSession,
  type Tokens,
} from './sessionStorage'

type SessionState = {
  isRestored: boolean
  session: StoredSession | null
  /** Null while signed out. */
  accountData: AccountData | null
}

/** Owns the tokens, and opens and closes the signed-in account's cache and queue. */
export class SessionManager implements Credentials {
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    accountData: null,
  }))
  readonly http: AxiosInstance
  private readonly anonymousHttp: AxiosInstance
  private deviceId = ''
  private activeRefresh: Promise<void> | null = null

  constructor(
    private readonly adapters: SessionStorages & Pick<Adapters, 'apiUrl' | 'network' | 'files'>,
  ) {
    const httpOptions = { apiUrl: adapters.apiUrl, adapter: adapters.network.httpAdapter }
    this.http = createAuthenticatedHttp(httpOptions, this)
    this.anonymousHttp = createAnonymousHttp(httpOptions)
  }

  private get session(): StoredSession | null {
    return this.store.getState().session
  }

  getDeviceId = (): string => this.deviceId

  getAccessToken = (): string | null => this.session?.tokens?.access_token ?? null

  /** Loads the stored session. It needs no connection. */
  restore = async (): Promise<void> => {
    this.deviceId = await loadDeviceId(this.adapters)
    const session = await readSession(this.adapters.secureStorage)
    const accountData = session?.tokens ? await this.openAccount(session.account) : null
    this.store.setState({ isRestored: true, session, accountData })
  }

  startSession = async ({ access_token, refresh_token }: Tokens): Promise<void> => {
    const { data } = await getAccount({
      axios: this.anonymousHttp,
      headers: { Authorization: `Bearer ${access_token}` },
    })
    const account = { id: data.id, email: data.email }
    const session = { account, tokens: { access_token, refresh_token } }
    // A mailed link can arrive while this phone is signed in, to the same account or to another.
    if (this.store.getState().accountData) {
      if (this.session?.account.id === account.id) return this.saveSession(session)
      await this.signOut()
    }
    const accountData = await this.openAccount(account)
    await writeSession(this.adapters.secureStorage, session)
    this.store.setState({ session, accountData })
  }

  /** Stores a new token pair for the signed-in account. */
  replaceTokens = async ({ access_token, refresh_token }: Tokens): Promise<void> => {
    if (!this.session) return
    await this.saveSession({ ...this.session, tokens: { access_token, refresh_token } })
  }

  /** Stores the signed-in account's changed email address. */
  replaceEmail = async (email: string): Promise<void> => {
    if (!this.session) return
    await this.saveSession({ ...this.session, account: { ...this.session.account, email } })
  }

  /** Concurrent callers share one request, since a refresh token works only once. */
  refreshTokens = async (rejectedToken = this.getAccessToken()): Promise<void> => {
    const tokens = this.session?.tokens
    if (!tokens) throw new ApiError('session_ended', 'there is no refresh token', 401)
    if (tokens.access_token !== rejectedToken) return

    this.activeRefresh ??= this.requestTokens(tokens).finally(() => {
      this.activeRefresh = null
    })
    await this.activeRefresh
  }

  /** Erases the account's cache and queue, unsent edits included, and revokes the login. */
  signOut = async (): Promise<void> => {
    const { session, accountData } = this.store.getState()
    const { secureStorage } = this.adapters
    await accountData?.close()
    await accountData?.storage.erase()
    await accountData?.mediaFiles.erase()
    await writePendingRevocation(secureStorage, session?.tokens?.refresh_token ?? null)
    await writeSession(secureStorage, null)
    this.store.setState({ session: null, accountData: null })
    void this.sendPendingRevocation()
  }

  /** Completes a sign-out on the server. After a failure the token stays for the next call. */
  sendPendingRevocation = async (): Promise<void> => {
    const { secureStorage } = this.adapters
    const refreshToken = await readPendingRevocation(secureStorage).catch(() => null)
    if (!refreshToken) return
    try {
      await signOut({ axios: this.anonymousHttp, body: { refresh_token: refreshToken } })
    } catch (error) {
      const { isTransient, status } = toApiError(error)
      if (isTransient && status !== 401) return
    }
    await writePendingRevocation(secureStorage, null)
  }

  private openAccount(account: SessionAccount): Promise<AccountData> {
    return openAccountData(account.id, this.adapters, this.http)
  }

  private async saveSession(session: StoredSession): Promise<void> {
    this.store.setState({ session })
    await writeSession(this.adapters.secureStorage, session)
  }

  private async requestTokens(tokens: Tokens): Promise<void> {
    const isSameLogin = () => this.session?.tokens === tokens
    try {
      const { data } = await refreshSession({
        axios: this.anonymousHttp,
        body: { refresh_token: tokens.refresh_token },
      })
      if (!isSameLogin()) throw new ApiError('session_ended', 'the login changed', 401)
      await this.replaceTokens(data)
    } catch (caught) {
      const error = toApiError(caught)
      if (error.status === 401 && isSameLogin()) await this.expireSession()
      // Only a 401 ends the login. Any other failure must leave the caller's request retriable.
      throw error.isTransient ? error : new ApiError('unexpected_response', error.message)
    }
  }

  /** Keeps the account's cache and queue in storage for its next sign-in. */
  private async expireSession(): Promise<void> {
    const { session, accountData } = this.store.getState()
    if (!session) return
    const expiredSession = { ...session, tokens: null }
    this.store.setState({ session: expiredSession, accountData: null })
    await accountData?.close()
    await writeSession(this.adapters.secureStorage, expiredSession)
  }
}
