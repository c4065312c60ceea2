import axios, { isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios'

import { toApiError } from './ApiError'

const REQUEST_TIMEOUT_MS = 15_000

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set once a request has been repeated with a refreshed access token. */
    isAuthRetry?: boolean
  }
}

export type HttpOptions = { apiUrl: string; adapter?: AxiosAdapter }

export type Credentials = {
  getDeviceId: () => string
  getAccessToken: () => string | null
  /** Resolves once `rejectedToken` has been replaced, and rejects if the login has ended. */
  refreshTokens: (rejectedToken: string) => Promise<void>
}

function createInstance({ apiUrl, adapter }: HttpOptions): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter })
}

/** For the calls that manage tokens, which must not trigger a refresh themselves. */
export function createAnonymousHttp(options: HttpOptions): AxiosInstance {
  const http = createInstance(options)
  http.interceptors.response.use(null, (error: unknown) => Promise.reject(toApiError(error)))
  return http
}

/** Sends the access token, and repeats a request once after a 401 with a refreshed token. */
export function createAuthenticatedHttp(
  options: HttpOptions,
  credentials: Credentials,
): AxiosInstance {
  const http = createInstance(options)

  http.interceptors.request.use((config) => {
    const accessToken = credentials.getAccessToken()
    if (accessToken) config.headers.set('Authorization', `Bearer ${accessToken}`)
    config.headers.set('Device-Id', credentials.getDeviceId())
    return config
  })

  http.interceptors.response.use(null, async (error: unknown) => {
    const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined
    const authorization = config?.headers.get('Authorization')
    if (!config || config.isAuthRetry || typeof authorization !== 'string') throw toApiError(error)

    await credentials.refreshTokens(authorization.replace('Bearer ', ''))
    return http.request({ ...config, isAuthRetry: true })
  })

  return http
}
