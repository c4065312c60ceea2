import { useLocalSearchParams } from 'expo-router'

import { useServiceEdits, useServiceQuery } from '@/api/services'
import { FormSkeleton } from '@/components'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'
import { diffValues } from '@/offline/patches'

import { ServiceForm } from './ServiceForm'

export function EditServiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const serviceQuery = useServiceQuery(id)
  const { updateService, deleteService } = useServiceEdits()
  const service = serviceQuery.data

  if (service) {
    return (
      <ServiceForm
        title="Edit service"
        service={service}
        onSave={(body, initialBody) => updateService(service, diffValues(initialBody, body))}
        onDelete={() => deleteService(service)}
      />
    )
  }
  return (
    <RecordFallbackScreen
      query={serviceQuery}
      navigation="close"
      navigationTitle="Edit service"
      notFound={{ motif: 'palette', title: 'This service was deleted' }}
      skeleton={<FormSkeleton />}
    />
  )
}
