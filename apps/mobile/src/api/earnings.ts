import { useQuery } from '@tanstack/react-query'

import { useOnlineAction } from '@/offline/useOnlineAction'
import { useSessionManager } from '@/session/SessionProvider'

import { getEarnings } from './generated'

export type DateRange = { start_date: string; end_date: string }

export function useEarningsQuery() {
  return useQuery({
    queryKey: ['earnings'],
    queryFn: async () => (await getEarnings()).data,
    meta: { invalidatedBy: ['payments', 'businesses'] },
  })
}

export function useDownloadEarningsReport() {
  const { http } = useSessionManager()
  return useOnlineAction({
    run: async (params: DateRange) => {
      const options = { params, responseType: 'arraybuffer' } as const
      return new Uint8Array((await http.get<ArrayBuffer>('/earnings/report', options)).data)
    },
  })
}
