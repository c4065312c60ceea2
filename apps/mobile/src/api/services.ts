import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getService,
  listServices,
  type Service,
  type ServiceCreate,
  type ServiceUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

/** A new service with the server's defaults. */
export function buildService(values: ServiceCreate): Service {
  return {
    description: '',
    buffer_min: 0,
    price_type: 'fixed',
    price_cents: null,
    deposit_type: 'none',
    deposit_value: 0,
    intake_form_id: null,
    patch_test_lead_h: null,
    offered_at: 'both',
    is_add_on: false,
    visible: true,
    // The server puts a service without `sort` last.
    sort: Number.MAX_SAFE_INTEGER,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

export function useServicesQuery() {
  return useListQuery({
    resourceType: 'services',
    fetchPage: (page) => listServices({ query: page }),
    compare: (left, right) => left.sort - right.sort,
  })
}

export function useServiceQuery(id: string | undefined) {
  return useRecordQuery({
    resourceType: 'services',
    id,
    fetchRecord: (service_id) => getService({ path: { service_id } }),
  })
}

export function useServiceEdits() {
  const edits = useRecordEdits<Service, ServiceCreate, ServiceUpdate>('services', '/services')
  return {
    createService(values: ServiceCreate): string {
      const record = buildService(values)
      edits.create({ body: values, record, label: `Add ${record.name}` })
      return record.id
    },
    updateService(service: Service, patch: ServiceUpdate) {
      edits.update({ id: service.id, baseRecord: service, patch, label: `Edit ${service.name}` })
    },
    deleteService(service: Service) {
      edits.remove({ id: service.id, label: `Delete ${service.name}` })
    },
    /** `services` is the whole list in its new order. */
    reorderServices(services: Service[]) {
      services.forEach(({ id, name, sort }, index) => {
        if (sort !== index) edits.update({ id, patch: { sort: index }, label: `Reorder ${name}` })
      })
    },
  }
}
