import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'

import { resendVerification, sendMagicLink, sendPasswordReset } from '@/api/generated'

export const LINK_PURPOSES = {
  'sign-up': { send: resendVerification, path: 'verify', goal: 'confirm your email' },
  'sign-in': { send: sendMagicLink, path: 'verify', goal: 'sign in' },
  'reset-password': {
    send: sendPasswordReset,
    path: 'reset-password',
    goal: 'choose a new password',
  },
} as const

export type LinkPurpose = keyof typeof LINK_PURPOSES

/** The code of the mailed link to `path` that `text` contains, or null. */
export function findLinkCode(text: string, path: string): string | null {
  return new RegExp(`/${path}\\?code=([\\w-]{32,})`).exec(text)?.[1] ?? null
}

export function useSendLink(purpose: LinkPurpose) {
  return useMutation({
    mutationFn: (email: string) => LINK_PURPOSES[purpose].send({ body: { email } }),
    networkMode: 'always',
  })
}

export function openCheckMail(email: string, purpose: LinkPurpose): void {
  router.push({ pathname: '/check-mail', params: { email, purpose } })
}
