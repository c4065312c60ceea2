import type { Booking } from '@/api/generated'
import { useProjectQuery } from '@/api/projects'
import { ScreenLayout } from '@/components'
import { AllergyAlert } from '@/features/bookings/AllergyAlert'
import { BookingStatusBadge } from '@/features/bookings/BookingStatusBadge'
import { describeKind } from '@/features/bookings/bookingText'
import { ActivitySection } from '@/features/bookings/detail/ActivitySection'
import { ClientSection } from '@/features/bookings/detail/ClientSection'
import { ConflictSection } from '@/features/bookings/detail/ConflictSection'
import { NotesSection } from '@/features/bookings/detail/NotesSection'
import { ServicesSection } from '@/features/bookings/detail/ServicesSection'
import { CancellationFeeSection } from '@/features/cancellations/CancellationFeeSection'
import { ApplicationSection } from '@/features/continuity/ApplicationSection'
import { BookingMoneySection } from '@/features/documents/BookingMoneySection'
import { QuoteRequestNotice } from '@/features/documents/QuoteRequestNotice'
import { ExpensesSection } from '@/features/expenses/ExpensesSection'
import { HoldSection } from '@/features/holds/HoldSection'
import { BookingLooksSection } from '@/features/looks/BookingLooksSection'
import { ReadinessSection } from '@/features/paperwork/readiness/ReadinessSection'
import { PartyAllergyAlerts } from '@/features/party/PartyAllergyAlerts'
import { PartySection } from '@/features/party/PartySection'
import { BookingPhotosSection } from '@/features/photos/BookingPhotosSection'
import { BookingProjectSection } from '@/features/projects/BookingProjectSection'
import { SeriesSection } from '@/features/series/SeriesSection'
import { TripSection } from '@/features/travel/TripSection'
import { useFormatters } from '@/formatting/useFormatters'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { BillToSection } from '../billing/BillToSection'
import { AttachmentsSection } from '../project/AttachmentsSection'
import { CrewSection } from '../project/CrewSection'
import { DayFooter } from './DayFooter'
import { DayMenu } from './DayMenu'
import { DayRatesSection } from './DayRatesSection'
import { DayTimesCard } from './DayTimesCard'

type Props = { booking: Booking }

export function ProductionDayScreen({ booking }: Props) {
  const format = useFormatters()
  const refreshScreen = useRefreshScreen()
  const project = useProjectQuery(booking.project_id).data

  return (
    <ScreenLayout
      overlap
      navigation="back"
      navigationTitle="Production day"
      overline={`${format.formatDate(booking.start_at, 'weekdayShort')} ${format.formatDate(booking.start_at, 'short')} · ${describeKind(booking)}`}
      title={project?.title ?? booking.client.name}
      titleTrailing={<BookingStatusBadge booking={booking} />}
      actions={<DayMenu booking={booking} />}
      footer={<DayFooter booking={booking} project={project} />}
      onRefresh={refreshScreen}
    >
      <DayTimesCard booking={booking} rates={project?.rates ?? null} />
      <AllergyAlert allergies={booking.client.allergies} />
      <PartyAllergyAlerts booking={booking} />
      <ConflictSection booking={booking} />
      <QuoteRequestNotice booking={booking} />
      <HoldSection booking={booking} />
      {!project?.rates && <CancellationFeeSection booking={booking} />}
      <TripSection booking={booking} />
      <DayRatesSection booking={booking} project={project} />
      <ServicesSection booking={booking} />
      {project && <BillToSection project={project} />}
      <ReadinessSection booking={booking} />
      <ApplicationSection booking={booking} />
      <NotesSection booking={booking} />
      <PartySection booking={booking} />
      <BookingLooksSection booking={booking} />
      <BookingPhotosSection booking={booking} />
      {project && <AttachmentsSection project={project} />}
      {project && <CrewSection project={project} />}
      <BookingMoneySection booking={booking} />
      <ExpensesSection booking={booking} />
      <SeriesSection booking={booking} />
      <BookingProjectSection booking={booking} />
      <ClientSection booking={booking} />
      <ActivitySection booking={booking} />
    </ScreenLayout>
  )
}
