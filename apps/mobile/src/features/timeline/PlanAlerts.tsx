import type { Booking } from '@/api/generated'
import { Alert } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import type { TimelineDraft } from './draft'
import type { Plan } from './plan'
import { describeShortfall, listUnplannedNames } from './timelineText'

type Props = {
  booking: Booking
  draft: TimelineDraft
  plan: Plan
  isNew: boolean
  isPartyChanged: boolean
  onEditOptions: () => void
}

export function PlanAlerts({ booking, draft, plan, isNew, isPartyChanged, onEditOptions }: Props) {
  const shortfall = describeShortfall(booking, draft, plan, useFormatters())
  const unplannedNames = listUnplannedNames(booking, plan)
  const suggestion = plan.limitingMemberId
    ? 'Move them up or change the times.'
    : 'Add an artist or change the times.'
  const action = { label: 'Adjust', onPress: onEditOptions }

  return (
    <>
      {shortfall && (
        <Alert title="This doesn’t fit." message={`${shortfall} ${suggestion}`} action={action} />
      )}
      {isNew && !shortfall && (
        <Alert
          tone="info"
          title="A first plan."
          message="Check the ready-by time and the artists, and tap anyone to move them."
          action={action}
        />
      )}
      {isPartyChanged && (
        <Alert
          tone="warning"
          title="The booking changed."
          message="This is the new plan. Save it to update the booking and the live link."
        />
      )}
      {unplannedNames.length > 0 && (
        <Alert
          tone="warning"
          title="Not planned:"
          message={`${unplannedNames.join(', ')}. Give them a service first.`}
        />
      )}
    </>
  )
}
