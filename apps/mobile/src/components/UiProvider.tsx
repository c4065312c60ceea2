import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { colors } from '@/theme'
import { fontAssets } from '@/theme/fontAssets'

import { ConfirmationProvider } from './ConfirmationProvider'
import {
  ErrorMessageContext,
  getGenericErrorMessage,
  ScreenBannerProvider,
  type GetErrorMessage,
} from './screenContexts'
import { ToastProvider } from './ToastProvider'

type Props = {
  /** Shown at the top of every ScreenLayout. */
  banner?: ReactNode
  /** Maps a failed query's error to the text that QueryBoundary shows. */
  getErrorMessage?: GetErrorMessage
  children: ReactNode
}

export function UiProvider({ banner, getErrorMessage = getGenericErrorMessage, children }: Props) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)

  if (!areFontsLoaded && !fontError) return null
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorMessageContext value={getErrorMessage}>
            <ScreenBannerProvider banner={banner}>
              <ToastProvider>
                <ConfirmationProvider>{children}</ConfirmationProvider>
              </ToastProvider>
            </ScreenBannerProvider>
          </ErrorMessageContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
