import { router } from 'expo-router'
import { View } from 'react-native'

import { useBusiness } from '@/api/business'
import { IconButton, ScreenLayout, SearchButton, useIsShortWindow } from '@/components'
import { ActivityBell } from '@/features/activity/ActivityBell'
import { UnpaidInvoicesSection } from '@/features/documents/UnpaidInvoicesSection'
import { HomeHoldsSection } from '@/features/holds/HomeHoldsSection'
import { MissingPaperworkSection } from '@/features/paperwork/readiness/MissingPaperworkSection'
import { InquiriesSection } from '@/features/inquiries/InquiriesSection'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { getGreeting } from './agenda'
import { NextJobActionBar } from './NextJobActions'
import { NextJobSection } from './NextJobSection'
import { RequestsSection } from './RequestsSection'
import { SetupSection } from './SetupSection'
import { TodaySection } from './TodaySection'
import { UpcomingSection } from './UpcomingSection'

export function HomeScreen() {
  const format = useFormatters()
  const now = useNow()
  const refreshScreen = useRefreshScreen()
  const isShortWindow = useIsShortWindow()
  const [firstName] = useBusiness().artist_name.trim().split(/\s+/)
  const greeting = getGreeting(format.toWallClock(now).minuteOfDay)

  return (
    <View className="flex-1">
      <ScreenLayout
        overlap
        overline={[format.formatDate(now, 'long'), format.zoneNote].filter(Boolean).join(' · ')}
        title={firstName ? `${greeting},` : greeting}
        titleItalic={firstName}
        actions={
          <IconButton
            variant="inverse"
            icon="add"
            label="New booking"
            onPress={() => router.push('/bookings/new')}
          />
        }
        headerContent={
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <SearchButton
                variant="inverse"
                placeholder="Search everything"
                onPress={() => router.push('/search')}
              />
            </View>
            <ActivityBell />
          </View>
        }
        onRefresh={refreshScreen}
      >
        <NextJobSection />
        <TodaySection />
        <RequestsSection />
        <InquiriesSection />
        <HomeHoldsSection />
        <MissingPaperworkSection />
        <UnpaidInvoicesSection />
        <UpcomingSection />
        <SetupSection />
      </ScreenLayout>
      {isShortWindow && <NextJobActionBar />}
    </View>
  )
}
