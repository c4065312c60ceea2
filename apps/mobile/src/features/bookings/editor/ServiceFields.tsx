import type { Booking } from '@/api/generated'
import { Card, Field, Text, useFormField } from '@/components'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { sumPrices } from '../bookingText'
import { ItemList } from './ItemList'

type Props = { draft: Booking }

export function ServiceFields({ draft: { kind, items } }: Props) {
  const format = useFormatters()
  const durationError = useFormField('duration_min').error
  const itemsError = useFormField('items').error
  const isSingle = kind === 'single'
  const missingMessage = isSingle ? durationError : 'Add a service or choose an end time'
  const durationMin = items.reduce((sum, item) => sum + item.duration_min, 0)

  return (
    <Field
      label={isSingle ? 'Services' : 'Services for the whole booking'}
      error={durationError ? missingMessage : itemsError}
    >
      <Card padded={false} className="px-4">
        <ItemList memberId={null} addLabel="Add service" />
      </Card>
      {items.length > 1 && (
        <Text variant="small" color="textSecondary" className="text-right">
          In all: {items.length} services · {formatDuration(durationMin)} ·{' '}
          <Text weight="semibold" color="text">
            {format.formatMoney(sumPrices(items))}
          </Text>
        </Text>
      )}
    </Field>
  )
}
