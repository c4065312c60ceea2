import { useQuery } from '@tanstack/react-query'

import { useOnlineAction } from '@/offline/useOnlineAction'

import { hasErrorCode } from './ApiError'
import { getAccount, getExport, getLegalLinks, requestExport } from './generated'

const EXPORT_POLL_INTERVAL_MS = 1000

export function useAccountQuery() {
  return useQuery({
    queryKey: ['account'],
    queryFn: async () => (await getAccount()).data,
    // No socket event announces a sign-in on another device.
    staleTime: 0,
  })
}

export function useLegalLinksQuery() {
  return useQuery({ queryKey: ['legalLinks'], queryFn: async () => (await getLegalLinks()).data })
}

async function fetchExport() {
  try {
    return (await getExport()).data
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null
    throw error
  }
}

/** The latest export, or null. It is polled for progress while the worker builds it. */
export function useExportQuery() {
  return useQuery({
    queryKey: ['export'],
    queryFn: fetchExport,
    meta: { invalidatedBy: ['exports'] },
    refetchInterval: ({ state }) => state.data?.status === 'pending' && EXPORT_POLL_INTERVAL_MS,
  })
}

export function useRequestExport() {
  return useOnlineAction({ run: () => requestExport(), invalidates: ['exports'] })
}
