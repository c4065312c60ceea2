import { useLocalSearchParams } from 'expo-router'

import { hasErrorCode } from '@/api/ApiError'
import { useServiceEdits, useServiceQuery } from '@/api/services'
import { EmptyState, FormSkeleton, navigateBack, QueryBoundary, ScreenLayout } from '@/components'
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
    <ScreenLayout navigation="close" navigationTitle="Edit service">
      {hasErrorCode(serviceQuery.error, 'not_found') ? (
        <EmptyState
          motif="palette"
          title="This service was deleted"
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary query={serviceQuery} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryBoundary>
      )}
    </ScreenLayout>
  )
}
