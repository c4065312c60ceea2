import { useFocusEffect } from 'expo-router'
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes } from '@/theme'

import { Icon } from './Icon'
import { Link } from './Link'
import { Text } from './Text'

const DURATION_MS = 3500
const EXTENDED_DURATION_MS = 7000
// Clears the tab bar and a sticky footer.
const MIN_BOTTOM_OFFSET = 88
const BOTTOM_BAR_GAP = 12

export type ToastOptions = {
  message: string
  tone?: 'success' | 'danger'
  action?: { label: string; onPress: () => void }
}

type ShowToast = (toast: ToastOptions) => void

const ToastContext = createContext<ShowToast | null>(null)
const SetClearanceContext = createContext<(height: number) => void>(() => undefined)

type Props = { children: ReactNode }

export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState<ToastOptions | null>(null)
  const [clearance, setClearance] = useState(0)
  const bottomOffset = Math.max(MIN_BOTTOM_OFFSET, clearance + BOTTOM_BAR_GAP)

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const durationMs = toast.action || toast.tone === 'danger' ? EXTENDED_DURATION_MS : DURATION_MS
    const timeoutId = setTimeout(() => setToast(null), durationMs)
    return () => clearTimeout(timeoutId)
  }, [toast])

  return (
    <ToastContext value={setToast}>
      <SetClearanceContext value={setClearance}>{children}</SetClearanceContext>
      {toast && <Toast {...toast} bottomOffset={bottomOffset} onDismiss={() => setToast(null)} />}
    </ToastContext>
  )
}

type ToastProps = ToastOptions & { bottomOffset: number; onDismiss: () => void }

function Toast({ message, tone, action, bottomOffset, onDismiss }: ToastProps) {
  const insets = useSafeAreaInsets()
  const isError = tone === 'danger'

  return (
    <KeyboardStickyView
      testID="toast"
      style={[styles.container, { bottom: insets.bottom + bottomOffset }]}
    >
      <View
        role="status"
        className={`min-h-[52px] flex-row items-center gap-3 rounded-lg px-4 py-1 ${isError ? 'bg-danger' : 'bg-text'}`}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'onPrimary' : 'accent'}
        />
        <Text variant="label" weight="medium" color="onPrimary" className="flex-1 py-2">
          {message}
        </Text>
        {action && (
          <Link
            label={action.label}
            color={isError ? 'onPrimary' : 'accent'}
            onPress={() => {
              onDismiss()
              action.onPress()
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  )
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext)
  if (!showToast) throw new Error('useToast requires a UiProvider ancestor')
  return showToast
}

/** Keeps toasts above the lowest `height` points of the safe area while the screen is focused. */
export function useToastClearance(height: number): void {
  const setClearance = useContext(SetClearanceContext)

  useFocusEffect(
    useCallback(() => {
      setClearance(height)
      return () => setClearance(0)
    }, [height, setClearance]),
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
})
