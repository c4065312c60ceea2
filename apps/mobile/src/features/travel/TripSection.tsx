import { useClientEdits, useClientQuery } from '@/api/clients'
import type { Booking } from '@/api/generated'
import { Button, Card, SectionHeader, Text, useToast } from '@/components'

import { TripButtons } from './TripButtons'

type Props = { booking: Booking }

export function TripSection({ booking }: Props) {
  const showToast = useToast()
  const { updateClient } = useClientEdits()
  const client = useClientQuery(booking.client_id).data
  const { address, location_type, kind } = booking
  const isSavedAddress = address !== '' && address === client?.address
  const accessNotes = (booking.access_notes || (isSavedAddress ? client.access_notes : '')).trim()
  const isHouseCall = location_type === 'mobile' && kind === 'single' && address.trim() !== ''

  return (
    <>
      <TripButtons booking={booking} />
      {isHouseCall && client?.address === '' && (
        <Button
          variant="ghost"
          size="small"
          icon="bookmark-outline"
          label="Save address to client"
          onPress={() => {
            updateClient(client, { address, access_notes: client.access_notes || accessNotes })
            showToast({ message: `Saved as ${client.name}’s address` })
          }}
        />
      )}
      {accessNotes !== '' && (
        <>
          <SectionHeader title="Parking and access" detail="Only you see this" />
          <Card>
            <Text selectable>{accessNotes}</Text>
          </Card>
        </>
      )}
    </>
  )
}
