import { router } from 'expo-router'

import type { Booking } from '@/api/generated'
import type { TemplateType } from '@/api/templates'
import type { SheetAction } from '@/components'

export function openSendTemplate(type: TemplateType, clientId: string, bookingId?: string | null) {
  const bookingQuery = bookingId ? `&booking_id=${bookingId}` : ''
  router.push(`/sent-documents/new?type=${type}&client_id=${clientId}${bookingQuery}`)
}

export function listSendActions({ id, client_id, status }: Booking): SheetAction[] {
  if (status === 'cancelled' || status === 'no_show') return []
  return [
    {
      label: 'Send as one link',
      subtitle: 'Any of quote, contract, form and deposit',
      icon: 'link-outline',
      onPress: () => router.push(`/bookings/${id}/paperwork`),
    },
    {
      label: 'Send contract',
      icon: 'document-text-outline',
      onPress: () => openSendTemplate('contract', client_id, id),
    },
    {
      label: 'Send intake form',
      icon: 'clipboard-outline',
      onPress: () => openSendTemplate('intake', client_id, id),
    },
  ]
}
