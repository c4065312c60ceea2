import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { io } from 'socket.io-client'

import type { Network } from '../network'

export function createDeviceNetwork(apiUrl: string): Network {
  // "Online" means that our server answers; by default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  })
  // iOS sends no network events to an app in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh()
  })

  return {
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means unknown, not offline.
        listener(isConnected !== false && isInternetReachable !== false)
      }),

    openSocket: ({ getAccessToken, onConnect, onChange, onDisconnect }) => {
      const socket = io(apiUrl, {
        transports: ['websocket'],
        auth: (sendAuth) => sendAuth({ token: getAccessToken() }),
      })
      socket.on('connect', onConnect)
      socket.on('change', onChange)
      socket.on('connect_error', () => onDisconnect(!socket.active))
      socket.on('disconnect', () => onDisconnect(!socket.active))
      return {
        connect: () => socket.connect(),
        close: () => socket.off().disconnect(),
      }
    },
  }
}
