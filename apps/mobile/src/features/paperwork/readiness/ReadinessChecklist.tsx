import { router } from 'expo-router'
import { useState } from 'react'

import type { Booking, ReadinessItem } from '@/api/generated'
import { Badge, Checklist } from '@/components'
import { getBookingTarget } from '@/features/payments/paymentTargets'
import { RecordPaymentSheet } from '@/features/payments/RecordPaymentSheet'
import { useFormatters } from '@/formatting/useFormatters'

import { openSendTemplate } from '../sendActions'
import { describeItem, getOpenItemTone, ITEM_KINDS } from './readinessText'

type Props = { booking: Booking; items: ReadinessItem[] }

export function ReadinessChecklist({ booking, items }: Props) {
  const format = useFormatters()
  const [depositDueCents, setDepositDueCents] = useState<number | null>(null)

  function getPressHandler({ kind, record_id, is_done, amount_cents }: ReadinessItem) {
    if (kind === 'patch_test') return () => router.push(`/bookings/${booking.id}/patch-tests`)
    if (kind === 'contract' || kind === 'form') {
      if (record_id) return () => router.push(`/sent-documents/${record_id}`)
      const type = kind === 'contract' ? 'contract' : 'intake'
      return () => openSendTemplate(type, booking.client_id, booking.id)
    }
    if (record_id) return () => router.push(`/documents/${record_id}`)
    return is_done ? undefined : () => setDepositDueCents(amount_cents)
  }

  function renderBadge(item: ReadinessItem) {
    if (item.allergy_answer) return <Badge tone="danger" icon="warning" label="Allergy" />
    if (item.is_done) return undefined
    return <Badge tone={getOpenItemTone(item)} label={describeItem(item, format)} />
  }

  return (
    <>
      <Checklist
        items={items.map((item) => ({
          label: ITEM_KINDS[item.kind].label,
          isDone: item.is_done,
          detail: describeItem(item, format),
          trailing: renderBadge(item),
          onPress: getPressHandler(item),
        }))}
      />
      {depositDueCents !== null && (
        <RecordPaymentSheet
          target={{ ...getBookingTarget(booking), depositDueCents }}
          onClose={() => setDepositDueCents(null)}
        />
      )}
    </>
  )
}
