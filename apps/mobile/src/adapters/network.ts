import type { AxiosAdapter } from 'axios'

/** `type` is a table name. `id` is null for a bulk change. */
export type ChangeEvent = { type: string; id: string | null }

export type SocketHandlers = {
  getAccessToken: () => string | null
  onConnect: () => void
  onChange: (event: ChangeEvent) => void
  /** `isRejected` means that the server refused the token and the socket will not retry itself. */
  onDisconnect: (isRejected: boolean) => void
}

export type LiveSocket = { connect: () => void; close: () => void }

export type Network = {
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void
  openSocket: (handlers: SocketHandlers) => LiveSocket
}
