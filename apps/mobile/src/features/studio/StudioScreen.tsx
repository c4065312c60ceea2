import { router } from 'expo-router'

import { useBusiness } from '@/api/business'
import { useMediaUriQuery } from '@/api/media'
import { IconButton, ListCard, ScreenLayout, SectionHeader } from '@/components'
import { BusinessAvatar } from '@/features/businessProfile/BusinessAvatar'
import { PlanRow } from '@/features/plan/PlanRow'
import { useSellsDays } from '@/features/rateCards/useSellsDays'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { BookingPageCard } from './BookingPageCard'
import { AvailabilityRow, ServicesRow } from './summaryRows'
import { StudioRow } from './StudioRow'

export function StudioScreen() {
  const business = useBusiness()
  const logoUri = useMediaUriQuery(business.logo_media_id, 'thumbnail').data
  const sellsDays = useSellsDays()
  const refreshScreen = useRefreshScreen()

  return (
    <ScreenLayout
      overlap
      overline="Studio"
      title={business.name}
      titleLeading={
        <BusinessAvatar
          size={48}
          variant="inverse"
          name={business.name}
          source={logoUri ? { uri: logoUri } : null}
        />
      }
      actions={
        <IconButton
          variant="inverse"
          icon="create-outline"
          label="Edit business profile"
          onPress={() => router.push('/business-profile')}
        />
      }
      onRefresh={refreshScreen}
    >
      <BookingPageCard />

      <SectionHeader title="Your work" />
      <ListCard>
        <ServicesRow />
        {sellsDays && (
          <StudioRow
            icon="pricetags-outline"
            title="Rate cards"
            subtitle="Day rates, overtime and kit fees"
            href="/rate-cards"
          />
        )}
        <AvailabilityRow />
        <StudioRow
          icon="heart-outline"
          title="Bridal parties"
          subtitle="Prices, fees, deposit and timing"
          href="/bridal-settings"
        />
        <StudioRow
          icon="map-outline"
          title="Travel zones"
          subtitle="Where you go, and what it costs"
          href="/travel-zones"
        />
        <StudioRow
          icon="images-outline"
          title="Portfolio"
          subtitle="Looks and before-and-after pairs"
          href="/portfolio"
        />
      </ListCard>

      <SectionHeader title="Your business" />
      <ListCard>
        <StudioRow
          icon="storefront-outline"
          title="Business profile"
          subtitle="Name, brand, contact details and tax"
          href="/business-profile"
        />
        <StudioRow
          icon="document-text-outline"
          title="Contracts and forms"
          subtitle="Templates to sign and fill in"
          href="/templates"
        />
        <StudioRow
          icon="receipt-outline"
          title="Invoice settings"
          subtitle="How clients pay, terms and numbering"
          href="/invoice-settings"
        />
        <StudioRow
          icon="card-outline"
          title="Card payments"
          subtitle="Deposits and invoices, through Stripe"
          href="/card-payments"
        />
        <StudioRow
          icon="wallet-outline"
          title="Expenses"
          subtitle="Mileage, materials and receipts"
          href="/expenses"
        />
        <StudioRow
          icon="notifications-outline"
          title="Reminders"
          subtitle="Emails that go out by themselves"
          href="/reminders"
        />
        <StudioRow
          icon="calendar-outline"
          title="Calendar feed"
          subtitle="Bookings in your phone’s calendar"
          href="/calendar-feed"
        />
      </ListCard>

      <SectionHeader title="Brushbook" />
      <ListCard>
        <PlanRow />
        <StudioRow
          icon="person-circle-outline"
          title="Account"
          subtitle="Sign-in, devices and your data"
          href="/account"
        />
      </ListCard>
    </ScreenLayout>
  )
}
