import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react'

import type { Booking } from '@/api/generated'

import { ConflictSheet, type ConflictResolution } from './ConflictSheet'
import { RefusedConflictPrompt } from './RefusedConflictPrompt'
import { useBookingConflicts } from './useBookingConflicts'

type CheckConflicts = (booking: Booking) => Promise<ConflictResolution | null>

type Check = {
  booking: Booking
  isPending: boolean
  onResolve: (resolution: ConflictResolution | null) => void
}

const ConflictContext = createContext<CheckConflicts | null>(null)

type Props = { children: ReactNode }

export function ConflictProvider({ children }: Props) {
  const [check, setCheck] = useState<Check | null>(null)

  const checkConflicts = useCallback<CheckConflicts>(
    (booking) =>
      new Promise((resolve) => {
        const onResolve: Check['onResolve'] = (resolution) => {
          setCheck({ booking, onResolve, isPending: false })
          resolve(resolution)
        }
        setCheck({ booking, onResolve, isPending: true })
      }),
    [],
  )

  return (
    <ConflictContext value={checkConflicts}>
      {children}
      {check && <ConflictCheck {...check} />}
      <RefusedConflictPrompt />
    </ConflictContext>
  )
}

function ConflictCheck({ booking, isPending, onResolve }: Check) {
  const { conflicts, nextFreeStart } = useBookingConflicts(booking)
  const hasConflicts = conflicts.length > 0

  useEffect(() => {
    if (isPending && !hasConflicts) onResolve({})
  }, [isPending, hasConflicts, onResolve])

  return (
    <ConflictSheet
      visible={isPending && hasConflicts}
      booking={booking}
      conflicts={conflicts}
      nextFreeStart={nextFreeStart}
      onResolve={onResolve}
    />
  )
}

/**
 * Returns a function that compares an unsaved booking with the cached ones and opens the conflict
 * sheet if it overlaps any. It resolves to the fields to save with, or to null if dismissed.
 */
export function useConflictCheck(): CheckConflicts {
  const checkConflicts = useContext(ConflictContext)
  if (!checkConflicts) throw new Error('useConflictCheck requires a ConflictProvider ancestor')
  return checkConflicts
}
