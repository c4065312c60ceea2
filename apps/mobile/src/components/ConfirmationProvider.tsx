import { createContext, useCallback, useContext, useState, type ReactNode } from 'react'

import { BottomSheet } from './BottomSheet'
import { Button } from './Button'
import type { IconName } from './Icon'

export type ConfirmationOptions = {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  icon?: IconName
  content?: ReactNode
}

type Confirm = (options: ConfirmationOptions) => Promise<boolean>
type ConfirmationRequest = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }

const ConfirmationContext = createContext<Confirm | null>(null)

type Props = { children: ReactNode }

export function ConfirmationProvider({ children }: Props) {
  const [requests, setRequests] = useState<ConfirmationRequest[]>([])
  const [request] = requests

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }])),
    [],
  )

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed)
    setRequests((queue) => queue.filter((queuedRequest) => queuedRequest !== request))
  }

  return (
    <ConfirmationContext value={confirm}>
      {children}
      <BottomSheet
        visible={request !== undefined}
        onClose={() => settleRequest(false)}
        title={request?.title}
        message={request?.message}
        icon={request?.icon ?? (request?.destructive ? 'alert-circle' : undefined)}
        tone={request?.destructive ? 'danger' : 'brand'}
        footer={
          request && (
            <>
              <Button
                testID="confirmation-confirm"
                variant={request.destructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => settleRequest(true)}
              />
              <Button
                testID="confirmation-cancel"
                variant="ghost"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => settleRequest(false)}
              />
            </>
          )
        }
      >
        {request?.content}
      </BottomSheet>
    </ConfirmationContext>
  )
}

/** Returns a function that resolves to true on confirmation and to false on dismissal. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmationContext)
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor')
  return confirm
}
