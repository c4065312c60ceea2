import { createContext, useContext, type ReactNode } from 'react'

import type { Adapters } from './types'

const AdaptersContext = createContext<Adapters | null>(null)

type Props = { adapters: Adapters; children: ReactNode }

export function AdaptersProvider({ adapters, children }: Props) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext)
  if (!adapters) throw new Error('useAdapters requires an AdaptersProvider ancestor')
  return adapters
}
