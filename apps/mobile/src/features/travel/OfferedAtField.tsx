import { useTravelZonesQuery } from '@/api/travelZones'
import { FormSelect, useFormField } from '@/components'

import { OFFERED_AT_LABELS } from './travelText'

const OPTIONS = Object.entries(OFFERED_AT_LABELS).map(([value, label]) => ({ value, label }))

export function OfferedAtField() {
  const hasNoZones = useTravelZonesQuery().data?.length === 0
  const needsZone = useFormField<string>('offered_at').value === 'both' && hasNoZones

  return (
    <FormSelect
      name="offered_at"
      label="Offered at"
      options={OPTIONS}
      hint={needsZone ? 'Clients can choose their address once you add a travel zone.' : undefined}
    />
  )
}
