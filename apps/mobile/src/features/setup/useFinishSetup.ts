import { useAvailabilityWindowEdits } from '@/api/availabilityWindows'
import { useBridalSettingsEdits } from '@/api/bridalSettings'
import {
  createBusiness,
  type BridalSettingsUpdate,
  type BusinessCreate,
  type ServiceCreate,
} from '@/api/generated'
import { useServiceEdits } from '@/api/services'
import type { WeeklyWindow } from '@/features/availability/weeklyHours'
import { useOnlineAction } from '@/offline/useOnlineAction'

import type { StarterService } from './starters'

type Setup = { business: BusinessCreate; services: StarterService[]; windows: WeeklyWindow[] }

function toServiceBody(service: StarterService): ServiceCreate {
  const { name, duration_min, buffer_min, price_cents, offered_at, patch_test_lead_h } = service
  const price_type = price_cents === null ? 'quote' : 'fixed'
  return { name, duration_min, buffer_min, price_type, price_cents, offered_at, patch_test_lead_h }
}

/** Creates the business and queues its starters. The route guards then open Home. */
export function useFinishSetup() {
  const { createService } = useServiceEdits()
  const { createAvailabilityWindow } = useAvailabilityWindowEdits()
  const { updateBridalSettings } = useBridalSettingsEdits()

  return useOnlineAction({
    async run({ business, services, windows }: Setup, headers) {
      const { data: createdBusiness } = await createBusiness({ body: business, headers })
      const bridalPatch: BridalSettingsUpdate = {}
      services.forEach((service, sort) => {
        const serviceId = createService({ ...toServiceBody(service), sort })
        if (service.weddingRole === 'bride') bridalPatch.bride_service_id = serviceId
        if (service.weddingRole === 'party') bridalPatch.party_service_id = serviceId
      })
      // The bridal settings have the id of their business.
      updateBridalSettings({ id: createdBusiness.id }, bridalPatch)
      windows.forEach((window) => createAvailabilityWindow(window))
    },
    invalidates: ['businesses'],
  })
}
