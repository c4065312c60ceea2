import { useQuery } from '@tanstack/react-query'

import { useAvailabilityWindowsQuery } from '@/api/availabilityWindows'
import { useBusiness } from '@/api/business'
import { listBookings } from '@/api/generated'
import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import { useServicesQuery } from '@/api/services'

const STEPS = [
  {
    key: 'service',
    label: 'Add your first service',
    actionLabel: 'Add a service',
    prompt: 'Start with what you offer: a name, a time and a price.',
    href: '/services/new',
  },
  {
    key: 'hours',
    label: 'Set your hours',
    actionLabel: 'Choose hours',
    prompt: 'Next, choose the days and times when clients can book you.',
    href: '/availability',
  },
  {
    key: 'publish',
    label: 'Publish your booking page',
    actionLabel: 'Preview your page',
    prompt: 'Your page is ready. Have a look, then share it with your clients.',
    href: '/booking-page',
  },
  {
    key: 'booking',
    label: 'Take your first booking',
    actionLabel: 'Add a booking',
    prompt: 'Your page is live. Requests will appear here, or add a booking yourself.',
    href: '/bookings/new',
  },
] as const

export type SetupStep = (typeof STEPS)[number] & { isDone: boolean }

/** `steps` is empty until every step's state is known. */
export function useSetupSteps(): { steps: SetupStep[]; isLoading: boolean } {
  const business = useBusiness()
  const servicesQuery = useServicesQuery()
  const windowsQuery = useAvailabilityWindowsQuery()
  // The prefetched list covers queued bookings, and this query those outside its dates.
  const prefetchedBookings = usePrefetchedBookingsQuery().data ?? []
  const hasBookingQuery = useQuery({
    queryKey: ['hasBooking'],
    queryFn: async () => (await listBookings({ query: { limit: 1 } })).data.items.length > 0,
    meta: { invalidatedBy: ['bookings'] },
  })

  const hasBooking = prefetchedBookings.length > 0 || hasBookingQuery.data
  if (!servicesQuery.data || !windowsQuery.data || hasBooking === undefined) {
    const queries = [servicesQuery, windowsQuery, hasBookingQuery]
    return { steps: [], isLoading: queries.some((query) => query.isPending && query.isFetching) }
  }

  const isDoneByKey = {
    service: servicesQuery.data.length > 0,
    hours: windowsQuery.data.length > 0,
    publish: business.published,
    booking: hasBooking,
  }
  return {
    steps: STEPS.map((step) => ({ ...step, isDone: isDoneByKey[step.key] })),
    isLoading: false,
  }
}
