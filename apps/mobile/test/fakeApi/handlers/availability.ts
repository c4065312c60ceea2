import { buildAvailabilityWindow } from '@/api/availabilityWindows'
import { buildBlockedDate } from '@/api/blockedDates'
import { buildExtraHours } from '@/api/extraHours'
import {
  zAvailabilityWindowCreate,
  zBlockedDateCreate,
  zExtraHoursCreate,
} from '@/api/generated/zod.gen'

import { createCollectionRoutes } from '../collection'
import { createFieldError, type Routes } from '../routing'

function validatePeriod(period: { start_min: number | null; end_min: number | null }): void {
  if ((period.end_min ?? 1440) <= (period.start_min ?? 0)) throw createFieldError('end_min')
}

export const availabilityRoutes: Routes = {
  ...createCollectionRoutes({
    table: 'availability_windows',
    path: '/availability-windows',
    build: buildAvailabilityWindow,
    createSchema: zAvailabilityWindowCreate,
    validate: validatePeriod,
  }),
  ...createCollectionRoutes({
    table: 'blocked_dates',
    path: '/blocked-dates',
    build: buildBlockedDate,
    createSchema: zBlockedDateCreate,
    validate: validatePeriod,
  }),
  ...createCollectionRoutes({
    table: 'extra_hours',
    path: '/extra-hours',
    build: buildExtraHours,
    createSchema: zExtraHoursCreate,
    validate: validatePeriod,
  }),
}
