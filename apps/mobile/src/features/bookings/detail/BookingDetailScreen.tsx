import { useRef } from 'react'
import type { View } from 'react-native'

import { useBookingQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { ScreenLayout, SectionAnchor, SectionShortcuts } from '@/components'
import { CancellationFeeSection } from '@/features/cancellations/CancellationFeeSection'
import { BookingMoneySection } from '@/features/documents/BookingMoneySection'
import { QuoteRequestNotice } from '@/features/documents/QuoteRequestNotice'
import { ExpensesSection } from '@/features/expenses/ExpensesSection'
import { BookingLooksSection } from '@/features/looks/BookingLooksSection'
import { ReadinessSection } from '@/features/paperwork/readiness/ReadinessSection'
import { HeadcountNotice } from '@/features/party/HeadcountNotice'
import { PartyAllergyAlerts } from '@/features/party/PartyAllergyAlerts'
import { PartySection } from '@/features/party/PartySection'
import { CheckoutNotice } from '@/features/payments/CheckoutNotice'
import { BookingPhotosSection } from '@/features/photos/BookingPhotosSection'
import { ProductionDayScreen } from '@/features/productions/day/ProductionDayScreen'
import { BookingProjectSection } from '@/features/projects/BookingProjectSection'
import { SeriesSection } from '@/features/series/SeriesSection'
import { TripSection } from '@/features/travel/TripSection'
import { TimelineSection } from '@/features/timeline/TimelineSection'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { AllergyAlert } from '../AllergyAlert'
import { BookingBoundary } from '../BookingBoundary'
import { BookingStatusBadge } from '../BookingStatusBadge'
import { describeKind } from '../bookingText'
import { ActivitySection } from './ActivitySection'
import { BookingFooter } from './BookingFooter'
import { BookingMenu } from './BookingMenu'
import { ClientSection } from './ClientSection'
import { ConflictSection } from './ConflictSection'
import { NotesSection } from './NotesSection'
import { PageSubmissionSection } from './PageSubmissionSection'
import { ScheduleSection } from './ScheduleSection'
import { ServicesSection } from './ServicesSection'

type Props = { bookingId: string }

export function BookingDetailScreen({ bookingId }: Props) {
  const bookingQuery = useBookingQuery(bookingId)

  return (
    <BookingBoundary query={bookingQuery} navigationTitle="Booking">
      {(booking) =>
        booking.kind === 'production' ? (
          <ProductionDayScreen booking={booking} />
        ) : (
          <BookingDetail booking={booking} />
        )
      }
    </BookingBoundary>
  )
}

function BookingDetail({ booking }: { booking: Booking }) {
  const refreshScreen = useRefreshScreen()
  const partyRef = useRef<View>(null)
  const moneyRef = useRef<View>(null)
  const clientRef = useRef<View>(null)

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Booking"
      overline={describeKind(booking)}
      title={booking.client.name}
      titleTrailing={<BookingStatusBadge booking={booking} />}
      actions={<BookingMenu booking={booking} />}
      footer={<BookingFooter booking={booking} />}
      onRefresh={refreshScreen}
    >
      <AllergyAlert allergies={booking.client.allergies} />
      <PartyAllergyAlerts booking={booking} />
      <ConflictSection booking={booking} />
      <QuoteRequestNotice booking={booking} />
      <CheckoutNotice booking={booking} />
      <CancellationFeeSection booking={booking} />
      <HeadcountNotice booking={booking} />
      {booking.kind === 'party' && booking.party_members.length > 0 && (
        <SectionShortcuts
          sections={[
            { label: 'Party', icon: 'people-outline', ref: partyRef },
            { label: 'Money', icon: 'wallet-outline', ref: moneyRef },
            { label: 'Client', icon: 'person-outline', ref: clientRef },
          ]}
        />
      )}
      <ScheduleSection booking={booking} />
      <TripSection booking={booking} />
      <TimelineSection booking={booking} />
      <ServicesSection booking={booking} />
      <ReadinessSection booking={booking} />
      <NotesSection booking={booking} />
      <SectionAnchor ref={partyRef} />
      <PartySection booking={booking} />
      <BookingLooksSection booking={booking} />
      <BookingPhotosSection booking={booking} />
      <SectionAnchor ref={moneyRef} />
      <BookingMoneySection booking={booking} />
      <ExpensesSection booking={booking} />
      <SeriesSection booking={booking} />
      <BookingProjectSection booking={booking} />
      <PageSubmissionSection booking={booking} />
      <SectionAnchor ref={clientRef} />
      <ClientSection booking={booking} />
      <ActivitySection booking={booking} />
    </ScreenLayout>
  )
}
