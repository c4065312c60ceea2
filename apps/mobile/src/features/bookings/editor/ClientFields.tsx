import type { Booking } from '@/api/generated'
import { useFormField } from '@/components'

import { AllergyAlert } from '../AllergyAlert'
import { ClientPicker } from '../pickers/ClientPicker'

type Props = { draft: Booking }

export function ClientFields({ draft }: Props) {
  const { value, error, setValue } = useFormField<string>('client_id')

  return (
    <>
      <ClientPicker label="Client" value={value} error={error} onChange={setValue} autoOpen />
      <AllergyAlert allergies={draft.client.allergies} />
    </>
  )
}
