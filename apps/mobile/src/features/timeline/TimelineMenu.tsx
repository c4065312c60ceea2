import { router } from 'expo-router'

import type { Booking, Timeline } from '@/api/generated'
import { useTimelineEdits } from '@/api/timelines'
import { OverflowMenu, useConfirm, type SheetAction } from '@/components'

type Props = {
  booking: Booking
  timeline: Timeline | null
  onEditOptions: () => void
  onRebalance: () => void
  onDeleted: () => void
}

export function TimelineMenu({ booking, timeline, onEditOptions, onRebalance, onDeleted }: Props) {
  const confirm = useConfirm()
  const { deleteTimeline } = useTimelineEdits()

  async function confirmDeletion(savedTimeline: Timeline) {
    const isConfirmed = await confirm({
      title: 'Delete this timeline?',
      message: 'Its link stops working. The booking keeps its times and its party.',
      confirmLabel: 'Delete timeline',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    onDeleted()
    deleteTimeline(savedTimeline)
  }

  const actions: (SheetAction | null)[] = [
    { label: 'Times and artists', icon: 'options-outline', onPress: onEditOptions },
    {
      label: 'Arrange automatically',
      subtitle: 'Evens out the artists and clears breaks',
      icon: 'shuffle-outline',
      onPress: onRebalance,
    },
    timeline && {
      label: 'On the day',
      icon: 'checkmark-done-outline',
      onPress: () => router.push(`/bookings/${booking.id}/on-the-day`),
    },
    timeline && {
      label: 'Delete timeline',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => void confirmDeletion(timeline),
    },
  ]

  return (
    <OverflowMenu
      label="Timeline actions"
      title="Timeline"
      actions={actions.filter((action) => action !== null)}
    />
  )
}
