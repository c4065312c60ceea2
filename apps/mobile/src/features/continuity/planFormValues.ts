import { z } from 'zod'

import type { ApplicationPlan } from '@/api/generated'
import { DEFAULT_LEAD_H } from '@/features/patchTests/PatchTestRequirementField'

const MINUTES_PER_DAY = 1440

const DEFAULT_PLAN = {
  on_set_min: 8 * 60,
  wrap_min: 19 * 60,
  setup_min: 30,
  application_min: 120,
  wardrobe_min: 20,
  removal_min: 45,
  patch_test_lead_h: DEFAULT_LEAD_H,
}

const timeSchema = z.number().transform((minuteOfDay) => minuteOfDay % MINUTES_PER_DAY)
const minutesSchema = z.number('Enter the minutes').max(720, 'Use 720 minutes or fewer')

export const planSchema = z.object({
  on_set_min: timeSchema,
  wrap_min: timeSchema,
  setup_min: minutesSchema,
  application_min: minutesSchema.min(1, 'Enter the minutes'),
  wardrobe_min: minutesSchema,
  removal_min: minutesSchema,
  patch_test_lead_h: z.number().nullable(),
})

export type PlanValues = z.output<typeof planSchema>

export function toPlanValues(plan: ApplicationPlan | undefined): PlanValues {
  return planSchema.parse(plan ?? DEFAULT_PLAN)
}
