import { Linking, Platform } from 'react-native'

import type { ClientSummary } from '@/api/generated'
import { useToast } from '@/components'

const SMS_BODY_PREFIX = Platform.select({ ios: '&body=', default: '?body=' })

/** `message` writes a text, or an email without a phone number. An unavailable action is null. */
export function useClientContact({ phone, email }: Pick<ClientSummary, 'phone' | 'email'>) {
  const showToast = useToast()
  const phoneNumber = phone?.replace(/[^\d+]/g, '')
  const mailUrl = email && `mailto:${encodeURIComponent(email).replace('%40', '@')}`
  const messageUrl = phoneNumber ? `sms:${phoneNumber}` : mailUrl
  const bodyPrefix = phoneNumber ? SMS_BODY_PREFIX : '?body='

  function openUrl(url: string) {
    void Linking.openURL(url).catch(() =>
      showToast({ message: 'This phone has no app for that.', tone: 'danger' }),
    )
  }

  return {
    call: phoneNumber ? () => openUrl(`tel:${phoneNumber}`) : null,
    message: messageUrl ? () => openUrl(messageUrl) : null,
    composeMessage: messageUrl
      ? (text: string) => openUrl(messageUrl + bodyPrefix + encodeURIComponent(text))
      : null,
  }
}
