import { router } from 'expo-router'
import { useState } from 'react'

import { useBusiness } from '@/api/business'
import { getErrorMessage } from '@/api/errorMessages'
import type { Booking, PaperworkLink } from '@/api/generated'
import { useResendPaperwork, useRevokePaperwork } from '@/api/paperworkLinks'
import { ActionSheet, ListItem, useToast, type SheetAction } from '@/components'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

import { DeliverySheet } from '../DeliverySheet'
import { getPaperworkDeliveryText } from '../deliveryText'

type Props = { booking: Booking; link: PaperworkLink }

function describeLink({ public_url, sent_at, viewed_at }: PaperworkLink, format: Formatters) {
  if (!public_url) return 'Revoked'
  return viewed_at
    ? `Opened ${format.formatDateTime(viewed_at)}`
    : `Sent ${format.formatDateTime(sent_at)} · Not opened yet`
}

export function PaperworkLinkRow({ booking, link }: Props) {
  const business = useBusiness()
  const format = useFormatters()
  const showToast = useToast()
  const disabled = !useIsOnline()
  const resendRequest = useResendPaperwork(link.id)
  const revokeRequest = useRevokePaperwork()
  const [openSheet, setOpenSheet] = useState<'menu' | 'delivery' | null>(null)

  const actions: (SheetAction | false)[] = [
    {
      label: link.public_url ? 'Send again' : 'Send a new link',
      icon: 'paper-plane-outline',
      disabled,
      onPress: () => setOpenSheet('delivery'),
    },
    {
      label: 'Change the steps',
      icon: 'create-outline',
      onPress: () => router.push(`/bookings/${booking.id}/paperwork`),
    },
    link.public_url !== null && {
      label: 'Revoke link',
      subtitle: 'What is already done stays done',
      icon: 'unlink-outline',
      destructive: true,
      disabled,
      onPress: () =>
        revokeRequest.mutate(link.id, {
          onSuccess: () => showToast({ message: 'Link revoked' }),
          onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
        }),
    },
  ]

  return (
    <>
      <ListItem
        icon="link-outline"
        title="Paperwork link"
        subtitle={describeLink(link, format)}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title="Paperwork link"
        message={link.sent_to ? `Emailed to ${link.sent_to}` : undefined}
        actions={actions.filter((action) => action !== false)}
      />
      {openSheet === 'delivery' && (
        <DeliverySheet<PaperworkLink>
          {...getPaperworkDeliveryText(business)}
          email={link.sent_to ?? booking.client.email}
          request={resendRequest}
          send={resendRequest.mutate}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  )
}
