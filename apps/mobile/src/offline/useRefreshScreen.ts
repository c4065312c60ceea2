import { useAccountData } from './AccountDataContext'

/** Pull to refresh for a screen whose sections run their own queries. */
export function useRefreshScreen(): () => Promise<void> {
  const { queryClient } = useAccountData()
  return () => queryClient.refetchQueries({ type: 'active' })
}
