import { useState } from 'react'
import { View } from 'react-native'

import { useBookingEdits } from '@/api/bookings'
import { useBusiness } from '@/api/business'
import { useBookingDocumentsQuery } from '@/api/documents'
import type { Booking } from '@/api/generated'
import { useBookingPaymentsQuery } from '@/api/payments'
import { Button, Card, IconTile, Text, useToast } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

import { buildFeeOffer } from './feeOffer'
import { FeeSheet } from './FeeSheet'

type Props = { booking: Booking }

export function CancellationFeeSection({ booking }: Props) {
  const format = useFormatters()
  const business = useBusiness()
  const isOnline = useIsOnline()
  const showToast = useToast()
  const { updateBooking } = useBookingEdits()
  const documents = useBookingDocumentsQuery(booking.id).data
  const payments = useBookingPaymentsQuery(booking.id).data
  const [sheetCents, setSheetCents] = useState<number | null>(null)
  const offer = documents && payments && buildFeeOffer(booking, business, documents, payments)
  if (!offer) return null

  function waiveFee() {
    updateBooking(booking, { is_fee_waived: true })
    const undo = { label: 'Undo', onPress: () => updateBooking(booking, { is_fee_waived: false }) }
    showToast({ message: 'No fee charged', action: undo })
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="cash-outline" tone="warning" />
        <View className="flex-1">
          <Text variant="bodyStrong">
            {offer.isNoShow ? 'They didn’t show up' : 'Cancelled at short notice'}
          </Text>
          <Text variant="small" color="textSecondary">
            {isOnline ? 'Charge for the time you held?' : 'Charging a fee needs a connection.'}
          </Text>
        </View>
      </View>
      {offer.paidCents > 0 && (
        <Button
          size="small"
          label={`Keep the ${format.formatMoney(offer.paidCents)} deposit`}
          disabled={!isOnline}
          onPress={() => setSheetCents(offer.paidCents)}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button variant="outline" size="small" label="No fee" className="grow" onPress={waiveFee} />
        <Button
          variant="tonal"
          size="small"
          label="Invoice a fee"
          className="grow"
          disabled={!isOnline}
          onPress={() => setSheetCents(offer.feeCents)}
        />
      </View>
      {sheetCents !== null && (
        <FeeSheet
          bookingId={booking.id}
          offer={offer}
          initialCents={sheetCents}
          onClose={() => setSheetCents(null)}
        />
      )}
    </Card>
  )
}
