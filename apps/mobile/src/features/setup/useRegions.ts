import { createContext, useContext } from 'react'

import type { Regions } from '@/api/generated'

export const RegionsContext = createContext<Regions | null>(null)

export function useRegions(): Regions {
  const regions = useContext(RegionsContext)
  if (!regions) throw new Error('useRegions requires a route under app/setup')
  return regions
}
