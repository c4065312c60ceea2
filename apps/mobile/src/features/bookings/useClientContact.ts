import { Linking } from 'react-native'

import type { ClientSummary } from '@/api/generated'
import { useToast } from '@/components'

/** `message` writes a text, or an email without a phone number. An unavailable action is null. */
export function useClientContact({ phone, email }: Pick<ClientSummary, 'phone' | 'email'>) {
  const showToast = useToast()
  const phoneNumber = phone?.replace(/[^\d+]/g, '')
  const mailUrl = email && `mailto:${encodeURIComponent(email).replace('%40', '@')}`

  function createAction(url: string | null | undefined) {
    if (!url) return null
    return () =>
      void Linking.openURL(url).catch(() =>
        showToast({ message: 'This phone has no app for that.', tone: 'danger' }),
      )
  }

  return {
    call: createAction(phoneNumber && `tel:${phoneNumber}`),
    message: createAction(phoneNumber ? `sms:${phoneNumber}` : mailUrl),
  }
}
