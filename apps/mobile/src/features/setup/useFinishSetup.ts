import { useAvailabilityWindowEdits } from '@/api/availabilityWindows'
import { createBusiness, type BusinessCreate } from '@/api/generated'
import { useServiceEdits } from '@/api/services'
import type { WeeklyWindow } from '@/features/availability/weeklyHours'
import { useOnlineAction } from '@/offline/useOnlineAction'

import type { StarterService } from './starters'

type Setup = { business: BusinessCreate; services: StarterService[]; windows: WeeklyWindow[] }

/** Creates the business and queues its starters. The route guards then open Home. */
export function useFinishSetup() {
  const { createService } = useServiceEdits()
  const { createAvailabilityWindow } = useAvailabilityWindowEdits()

  return useOnlineAction({
    async run({ business, services, windows }: Setup, headers) {
      await createBusiness({ body: business, headers })
      services.forEach(({ name, duration_min, buffer_min, price_cents }, sort) => {
        const price_type = price_cents === null ? 'quote' : 'fixed'
        createService({ name, duration_min, buffer_min, price_type, price_cents, sort })
      })
      windows.forEach((window) => createAvailabilityWindow(window))
    },
    invalidates: ['businesses'],
  })
}
