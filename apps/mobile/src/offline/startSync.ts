import { focusManager, onlineManager } from '@tanstack/react-query'

import type { Network } from '@/adapters/network'
import type { Credentials } from '@/api/http'

import type { AccountData } from './accountData'
import { getBackoffDelayMs } from './backoff'

/** Refetches what the server reports as changed. Returns a function that closes the socket. */
function openLiveUpdates(
  { scheduleInvalidation }: AccountData,
  network: Network,
  credentials: Credentials,
  onReconnect: () => void,
): () => void {
  let sentToken: string | null = null
  let hasMissedEvents = false
  let rejectionCount = 0
  let isClosed = false
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined

  function scheduleReconnect() {
    rejectionCount += 1
    if (!isClosed) reconnectTimer = setTimeout(reconnectSocket, getBackoffDelayMs(rejectionCount))
  }

  function reconnectSocket() {
    credentials.refreshTokens(sentToken ?? '').then(() => {
      if (!isClosed) socket.connect()
    }, scheduleReconnect)
  }

  const socket = network.openSocket({
    getAccessToken: () => (sentToken = credentials.getAccessToken()),
    onChange: (event) => scheduleInvalidation(event.type),
    onConnect: () => {
      rejectionCount = 0
      if (hasMissedEvents) onReconnect()
      hasMissedEvents = false
    },
    onDisconnect: (isRejected) => {
      hasMissedEvents = true
      if (isRejected) scheduleReconnect()
    },
  })

  return () => {
    isClosed = true
    clearTimeout(reconnectTimer)
    socket.close()
  }
}

/** Keeps the account's cache and queue in step with the server. Returns a function that stops. */
export function startSync(
  accountData: AccountData,
  network: Network,
  credentials: Credentials,
): () => void {
  const { queue, queryClient } = accountData

  function resumeSync() {
    if (!onlineManager.isOnline()) return
    queue.start()
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false })
  }

  const stopFunctions = [
    onlineManager.subscribe((isOnline) => (isOnline ? resumeSync() : queue.stop())),
    focusManager.subscribe((isFocused) => {
      queue.recordClock()
      if (isFocused) resumeSync()
    }),
    openLiveUpdates(accountData, network, credentials, resumeSync),
    () => queue.stop(),
  ]
  if (onlineManager.isOnline()) queue.start()

  return () => stopFunctions.forEach((stop) => stop())
}
