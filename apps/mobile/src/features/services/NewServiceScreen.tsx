import { buildService, useServiceEdits } from '@/api/services'

import { ServiceForm } from './ServiceForm'

export function NewServiceScreen() {
  const { createService } = useServiceEdits()

  return (
    <ServiceForm
      title="New service"
      service={buildService({ name: '', duration_min: 60, buffer_min: 15 })}
      onSave={(body) => createService(body)}
    />
  )
}
