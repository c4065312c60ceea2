import { useQuery } from '@tanstack/react-query'

import { useAvailabilityWindowsQuery } from '@/api/availabilityWindows'
import { useBusiness } from '@/api/business'
import { listBookings } from '@/api/generated'
import { useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import { usePaymentAccountQuery } from '@/api/paymentAccount'
import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import { useRateCardsQuery } from '@/api/rateCards'
import { useServicesQuery } from '@/api/services'
import { useTravelZonesQuery } from '@/api/travelZones'
import { useSellsDays } from '@/features/rateCards/useSellsDays'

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
    key: 'address',
    label: 'Add your studio address',
    actionLabel: 'Add your address',
    prompt: 'Your page is live. Add your studio’s address: clients get it once you confirm.',
    href: '/business-profile',
  },
  {
    key: 'zones',
    label: 'Add your travel zones',
    actionLabel: 'Add travel zones',
    prompt: 'Your page is live. Add the areas you cover, so that each trip gets its time and fee.',
    href: '/travel-zones',
  },
  {
    key: 'rates',
    label: 'Set your day rates',
    actionLabel: 'Add a rate card',
    prompt: 'Set your day rate and overtime once, and each production prices itself.',
    href: '/rate-cards/new',
  },
  {
    key: 'payment',
    label: 'Tell clients how to pay',
    actionLabel: 'Say how to pay',
    prompt: 'Say how clients can pay you. It goes on every quote and invoice.',
    href: '/invoice-settings',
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

/** Whether each step that depends on the artist's work is done; undefined leaves a step out. */
function useOptionalStepStates() {
  const { address, work_types } = useBusiness()
  const sellsDays = useSellsDays()
  const services = useServicesQuery().data ?? []
  const zones = useTravelZonesQuery().data
  const rateCards = useRateCardsQuery().data
  const invoiceSettings = useInvoiceSettingsQuery().data
  const paymentAccount = usePaymentAccountQuery().data
  const hasStudio = services.some(({ visible, offered_at }) => visible && offered_at !== 'mobile')

  return {
    address: hasStudio ? address !== '' : undefined,
    zones: work_types.includes('mobile') && zones ? zones.length > 0 : undefined,
    rates: sellsDays && rateCards ? rateCards.length > 0 : undefined,
    payment:
      invoiceSettings &&
      paymentAccount &&
      (invoiceSettings.payment_instructions !== '' || paymentAccount.status === 'active'),
  }
}

/** `steps` is empty until the state of every required step is known. */
export function useSetupSteps(): { steps: SetupStep[]; isLoading: boolean } {
  const business = useBusiness()
  const servicesQuery = useServicesQuery()
  const windowsQuery = useAvailabilityWindowsQuery()
  const optionalStepStates = useOptionalStepStates()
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
    ...optionalStepStates,
  }
  return {
    steps: STEPS.flatMap((step) => {
      const isDone = isDoneByKey[step.key]
      return isDone === undefined ? [] : [{ ...step, isDone }]
    }),
    isLoading: false,
  }
}
