import { createContext, useContext } from 'react'

import type { AccountData } from './accountData'

export const AccountDataContext = createContext<AccountData | null>(null)

export function useAccountData(): AccountData {
  const accountData = useContext(AccountDataContext)
  if (!accountData) throw new Error('useAccountData requires a signed-in SessionProvider ancestor')
  return accountData
}
