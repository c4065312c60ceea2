import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'

import type { LiveSocket, Network, SocketHandlers } from '@/adapters/network'

import type { FakeApi, IncomingRequest } from './FakeApi'

export const FAKE_API_URL = 'http://api.test'

function toIncomingRequest(config: InternalAxiosRequestConfig): IncomingRequest {
  const [path = '', search] = (config.url ?? '').replace(FAKE_API_URL, '').split('?')
  const headerEntries = Object.entries(config.headers.toJSON(true))
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path,
    query: new URLSearchParams(search),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? {}),
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)]),
    ),
  }
}

/** One device's connection to a FakeApi. */
export class FakeNetwork implements Network {
  isOnline = true
  /** The server handles this many further requests whose responses then time out. */
  lostResponseCount = 0
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>()
  private readonly sockets = new Set<SocketHandlers>()

  constructor(private readonly api: FakeApi) {}

  /** Call it inside `act` once a screen is rendered. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline
    this.connectivityListeners.forEach((listener) => listener(isOnline))
  }

  /** Disconnects as the server does when an access token expires. */
  rejectSockets(): void {
    const rejectedSockets = [...this.sockets]
    this.sockets.clear()
    rejectedSockets.forEach((socket) => socket.onDisconnect(true))
  }

  httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    const { status, body } = this.api.handleRequest(toIncomingRequest(config))
    if (this.lostResponseCount > 0) {
      this.lostResponseCount -= 1
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config)
    }
    const response = { status, statusText: '', data: JSON.stringify(body), headers: {}, config }
    if (status < 400) return response
    throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response)
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    this.connectivityListeners.add(listener)
    listener(this.isOnline)
    return () => this.connectivityListeners.delete(listener)
  }

  openSocket(handlers: SocketHandlers): LiveSocket {
    const unsubscribe = this.api.subscribeToChanges((event) => {
      if (this.isOnline && this.sockets.has(handlers)) handlers.onChange(event)
    })
    const connect = () => {
      handlers.getAccessToken()
      this.sockets.add(handlers)
      handlers.onConnect()
    }
    connect()
    return { connect, close: unsubscribe }
  }
}
