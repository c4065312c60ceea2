import { createContext, useContext } from 'react'

import { mapQueryResult, useListQuery } from '@/offline/queries'
import { useMutationQueue } from '@/offline/useMutationQueue'
import { useOnlineAction } from '@/offline/useOnlineAction'

import { hasErrorCode } from './ApiError'
import { getBusiness, updateBusiness, type Business, type BusinessUpdate } from './generated'

export const BusinessContext = createContext<Business | null>(null)

async function fetchBusinessPage() {
  try {
    return { data: { items: [(await getBusiness()).data] } }
  } catch (error) {
    if (hasErrorCode(error, 'business_not_found')) return { data: { items: [] } }
    throw error
  }
}

/** The account's business, or null before setup. */
export function useBusinessQuery() {
  const query = useListQuery<Business>({ resourceType: 'businesses', fetchPage: fetchBusinessPage })
  return mapQueryResult(query, ([business]) => business ?? null)
}

/** The business, for the routes under `(app)`, which open only once it is loaded. */
export function useBusiness(): Business {
  const business = useContext(BusinessContext)
  if (!business) throw new Error('useBusiness requires a route under app/(app)')
  return business
}

export function useBusinessEdits() {
  const queue = useMutationQueue()
  const { id } = useBusiness()
  return {
    updateBusiness(patch: BusinessUpdate, label = 'Edit business settings') {
      if (Object.keys(patch).length === 0) return
      queue.enqueue({
        method: 'PATCH',
        path: '/business',
        body: patch,
        resourceType: 'businesses',
        recordId: id,
        change: { type: 'update', fields: patch },
        label,
      })
    },
  }
}

export function useSetPublished() {
  return useOnlineAction({
    run: (published: boolean, headers) => updateBusiness({ body: { published }, headers }),
    invalidates: ['businesses'],
  })
}
