import type { Booking } from '@/api/generated'
import { ActionSheet, type SheetAction } from '@/components'
import { openMember } from '@/features/party/partyNavigation'
import { useMemberAllergies } from '@/features/party/useMemberAllergies'

import {
  BREAK_STEP_MIN,
  extendBreak,
  insertBreakAfter,
  moveTask,
  reassignTask,
  removeTask,
  type Assignments,
  type TaskPosition,
} from './tasks'

type Props = {
  booking: Booking
  artistNames: string[]
  assignments: Assignments
  position: TaskPosition
  visible: boolean
  onClose: () => void
  onChange: (assignments: Assignments) => void
}

export function TaskSheet({
  booking,
  artistNames,
  assignments,
  position,
  visible,
  onClose,
  onChange,
}: Props) {
  const { artistIndex, taskIndex } = position
  const tasks = assignments[artistIndex] ?? []
  const member = booking.party_members.find(({ id }) => id === tasks[taskIndex]?.memberId)
  const getAllergies = useMemberAllergies(booking)
  const allergies = member && getAllergies(member)

  const moveActions: (SheetAction | false)[] = [
    taskIndex > 0 && {
      label: 'Move earlier',
      icon: 'arrow-up-outline',
      onPress: () => onChange(moveTask(assignments, position, taskIndex - 1)),
    },
    taskIndex < tasks.length - 1 && {
      label: 'Move later',
      icon: 'arrow-down-outline',
      onPress: () => onChange(moveTask(assignments, position, taskIndex + 1)),
    },
  ]
  const otherActions: (SheetAction | false)[] = member
    ? [
        ...artistNames.map(
          (name, index): SheetAction | false =>
            index !== artistIndex && {
              label: `Move to ${name}`,
              icon: 'swap-horizontal-outline',
              onPress: () => onChange(reassignTask(assignments, position, index)),
            },
        ),
        {
          label: 'Add a break after',
          icon: 'cafe-outline',
          onPress: () => onChange(insertBreakAfter(assignments, position)),
        },
        {
          label: 'Details and services',
          icon: 'person-outline',
          onPress: () => openMember(booking, member),
        },
      ]
    : [
        {
          label: `Make it ${BREAK_STEP_MIN} min longer`,
          icon: 'add-outline',
          onPress: () => onChange(extendBreak(assignments, position)),
        },
        {
          label: 'Remove break',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => onChange(removeTask(assignments, position)),
        },
      ]

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={member?.name ?? 'Break'}
      message={allergies && `Allergy: ${allergies}`}
      actions={[...moveActions, ...otherActions].filter((action) => action !== false)}
    />
  )
}
