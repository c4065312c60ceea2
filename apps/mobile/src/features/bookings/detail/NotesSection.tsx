import type { Booking } from '@/api/generated'
import { Card, SectionHeader, Text } from '@/components'

type Props = { booking: Booking }

export function NotesSection({ booking }: Props) {
  if (!booking.notes.trim()) return null

  return (
    <>
      <SectionHeader title="Notes" detail="Only you see these" />
      <Card>
        <Text selectable>{booking.notes.trim()}</Text>
      </Card>
    </>
  )
}
