import type { BridalSettings } from '@/api/generated'
import { useServicesQuery } from '@/api/services'
import { Select } from '@/components'
import { describeDurationAndPrice } from '@/features/bookings/bookingText'
import { createItem } from '@/features/bookings/editor/bookingFormValues'
import { useFormatters } from '@/formatting/useFormatters'

type ServiceIds = Pick<BridalSettings, 'bride_service_id' | 'party_service_id'>

const FIELDS = [
  { name: 'bride_service_id', label: 'The bride books' },
  { name: 'party_service_id', label: 'Everyone else books' },
] as const

type Props = { settings: ServiceIds; onChange: (patch: Partial<ServiceIds>) => void }

export function PartyServiceFields({ settings, onChange }: Props) {
  const format = useFormatters()
  const services = useServicesQuery().data ?? []
  const options = services.map(({ id, name }) => ({ value: id, label: name }))

  return FIELDS.map(({ name, label }) => {
    const service = services.find(({ id }) => id === settings[name])
    return (
      <Select
        key={name}
        label={label}
        placeholder="Choose a service"
        hint={
          service
            ? describeDurationAndPrice(createItem(service), format)
            : 'Without one, you set the price on the quote.'
        }
        options={options}
        value={settings[name]}
        onChange={(id) => onChange({ [name]: id })}
        onClear={() => onChange({ [name]: null })}
      />
    )
  })
}
