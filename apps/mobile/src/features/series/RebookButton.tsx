import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { Button } from '@/components'

import { RebookSheet } from './RebookSheet'

type Props = { booking: Booking }

export function RebookButton({ booking }: Props) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button
        className="flex-1"
        icon="repeat-outline"
        label="Book again"
        onPress={() => setIsOpen(true)}
      />
      <RebookSheet booking={booking} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
