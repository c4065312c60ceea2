import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listApplicationPlans,
  type ApplicationPlan,
  type ApplicationPlanCreate,
  type ApplicationPlanUpdate,
  type Booking,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

const PLAN_RESOURCE = { resourceType: 'application_plans', invalidatedBy: ['bookings'] }

export function buildApplicationPlan(
  values: ApplicationPlanCreate,
  clientId: string,
): ApplicationPlan {
  return {
    patch_test_lead_h: null,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
    client_id: clientId,
  }
}

/** The plans of every day booked by a client, latest edit first. */
export function useApplicationPlansQuery(clientId: string) {
  return useListQuery({
    ...PLAN_RESOURCE,
    params: { client_id: clientId },
    fetchPage: (page) => listApplicationPlans({ query: { client_id: clientId, ...page } }),
    filter: (plan) => plan.client_id === clientId,
    compare: (left, right) => Date.parse(right.updated_at) - Date.parse(left.updated_at),
  })
}

export function useUpcomingApplicationPlansQuery() {
  return useListQuery({
    ...PLAN_RESOURCE,
    params: { upcoming: true },
    fetchPage: (page) => listApplicationPlans({ query: { upcoming: true, ...page } }),
  })
}

export function useApplicationPlanEdits() {
  const edits = useRecordEdits<ApplicationPlan, ApplicationPlanCreate, ApplicationPlanUpdate>(
    'application_plans',
    '/application-plans',
  )
  return {
    createPlan(booking: Booking, values: Omit<ApplicationPlanCreate, 'booking_id'>) {
      const body = { ...values, booking_id: booking.id }
      const record = buildApplicationPlan(body, booking.client_id)
      edits.create({ body, record, label: `Plan an application for ${booking.client.name}` })
    },
    updatePlan(plan: ApplicationPlan, patch: ApplicationPlanUpdate) {
      edits.update({ id: plan.id, baseRecord: plan, patch, label: 'Edit an application plan' })
    },
    deletePlan(plan: ApplicationPlan) {
      edits.remove({ id: plan.id, label: 'Remove an application plan' })
    },
  }
}
