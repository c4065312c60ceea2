import { createContext, useContext, useEffect, useState, type ReactNode } from 'react'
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
const BOTTOM_OFFSET = 88

export type ToastOptions = {
  message: string
  tone?: 'success' | 'danger'
  action?: { label: string; onPress: () => void }
}

type ShowToast = (toast: ToastOptions) => void

const ToastContext = createContext<ShowToast | null>(null)

type Props = { children: ReactNode }

export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState<ToastOptions | null>(null)

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const durationMs = toast.action || toast.tone === 'danger' ? EXTENDED_DURATION_MS : DURATION_MS
    const timeoutId = setTimeout(() => setToast(null), durationMs)
    return () => clearTimeout(timeoutId)
  }, [toast])

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  )
}

function Toast({ message, tone, action, onDismiss }: ToastOptions & { onDismiss: () => void }) {
  const insets = useSafeAreaInsets()
  const isError = tone === 'danger'

  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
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

const styles = StyleSheet.create({
  container: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
})
