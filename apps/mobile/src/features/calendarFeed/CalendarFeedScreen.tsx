import { useCalendarFeedQuery } from '@/api/calendarFeed'
import {
  CardSkeleton,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
} from '@/components'

import { FeedAddressCard } from './FeedAddressCard'
import { FeedControls } from './FeedControls'
import { FeedIntroduction } from './FeedIntroduction'

export function CalendarFeedScreen() {
  const query = useCalendarFeedQuery()

  return (
    <ScreenLayout
      navigation="back"
      title="Calendar feed"
      subtitle="Your bookings in your phone’s calendar"
    >
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {({ url }) => (
          <>
            {url ? <FeedAddressCard url={url} /> : <FeedIntroduction />}
            <SectionHeader title="How it works" />
            <ListCard>
              <ListItem
                icon="car-outline"
                title="Bookings, holds and travel"
                subtitle="With the client’s name, services and place"
              />
              <ListItem
                icon="lock-closed-outline"
                title="No notes or skin details"
                subtitle="Those stay in Brushbook"
              />
              <ListItem
                icon="sync-outline"
                title="Updates by itself"
                subtitle="Your calendar decides how often. Google can take several hours."
              />
            </ListCard>
            {url && <FeedControls />}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}
