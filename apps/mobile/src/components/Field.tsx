import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useScrollToError } from './scrollToView'
import { Text } from './Text'

export type FieldProps = { label: string; hint?: string; error?: string; className?: string }

type Props = Partial<FieldProps> & { children: ReactNode }

/** Places a label above a control, and its error or hint below. */
export function Field({ label, hint, error, className = '', children }: Props) {
  const fieldRef = useScrollToError(error)

  return (
    <View ref={fieldRef} collapsable={false} className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

type FrameState = { hasError: boolean; isFocused?: boolean; isDisabled?: boolean }

/** Padding offsets the wider border of the focused and invalid states, so content stays in place. */
export function getFrameClassName({ hasError, isFocused, isDisabled }: FrameState): string {
  const base = `min-h-[52px] flex-row items-center gap-2 rounded-md ${isDisabled ? 'bg-surfaceMuted' : 'bg-surface'}`
  if (hasError) return `${base} border-2 border-danger px-[14px]`
  if (isFocused) return `${base} border-2 border-primary px-[14px]`
  return `${base} border border-borderStrong px-[15px] py-px`
}
