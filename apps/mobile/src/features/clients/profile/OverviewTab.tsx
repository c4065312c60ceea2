import type { Client } from '@/api/generated'
import { LastLookSection } from '@/features/looks/ClientLookSections'

import { BookingSection } from './BookingSection'
import { ClientFigures } from './ClientFigures'
import { BillingSection, ContactSection } from './DetailSections'
import { DuplicateBanner } from './DuplicateBanner'
import { OnlineBookingSection } from './OnlineBookingSection'
import type { ProfileTab } from './profileTabs'
import { useClientHistoryQuery } from './useClientHistoryQuery'

const RECENT_BOOKING_COUNT = 3

type Props = { client: Client; onOpenTab: (tab: ProfileTab) => void }

export function OverviewTab({ client, onOpenTab }: Props) {
  const { upcoming = [], past = [] } = useClientHistoryQuery(client.id).data ?? {}

  return (
    <>
      <DuplicateBanner client={client} />
      <ClientFigures client={client} onOpenTab={onOpenTab} />
      <LastLookSection client={client} />
      <BookingSection title="Next booking" bookings={upcoming.slice(0, 1)} />
      <BookingSection
        title="History"
        action={{ label: 'See all', onPress: () => onOpenTab('history') }}
        bookings={past.slice(0, RECENT_BOOKING_COUNT)}
      />
      <ContactSection client={client} />
      <BillingSection client={client} />
      <OnlineBookingSection client={client} />
    </>
  )
}
