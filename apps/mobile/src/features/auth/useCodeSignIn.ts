import { useMutation } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { useCallback, useContext, useEffect, useRef } from 'react'

import { BusinessContext } from '@/api/business'
import type { TokenPair } from '@/api/generated'
import { useSession } from '@/session/SessionProvider'

// Starting a session remounts every screen, so this cannot be component state.
const redeemedCodes = new Set<string>()

/** Signs in with the route's `code`, and then leaves the route. `redeem` exchanges the code. */
export function useCodeSignIn<Input = void>(
  redeem: (code: string, input: Input) => Promise<{ data: TokenPair }>,
) {
  const { code = '' } = useLocalSearchParams<{ code?: string }>()
  const { account, startSession } = useSession()
  const business = useContext(BusinessContext)
  // A code works once, so a retry after a failed `startSession` reuses the tokens.
  const unusedTokens = useRef<TokenPair | null>(null)

  const signIn = useMutation({
    networkMode: 'always',
    mutationFn: async (input: Input) => {
      unusedTokens.current ??= (await redeem(code, input)).data
      redeemedCodes.add(code)
      await startSession(unusedTokens.current)
      unusedTokens.current = null
    },
    onError: () => redeemedCodes.delete(code),
  })

  const signedInPath = business ? '/' : '/setup'
  const entryPath = account ? signedInPath : '/sign-in'
  const leave = useCallback(() => router.dismissTo(entryPath), [entryPath])
  const isFinished = code === '' || (redeemedCodes.has(code) && !signIn.isPending)

  useEffect(() => {
    if (isFinished) leave()
  }, [isFinished, leave])

  return { code, signIn, isFinished, leave }
}
