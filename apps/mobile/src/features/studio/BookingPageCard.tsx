import { router } from 'expo-router'
import { View } from 'react-native'

import { useBusiness } from '@/api/business'
import { Button, Card, IconButton, Text } from '@/components'
import { PublishedBadge } from '@/features/bookingPage/PublishedBadge'
import { usePageLink } from '@/features/bookingPage/usePageLink'

export function BookingPageCard() {
  const { published } = useBusiness()
  const { displayUrl, copyLink, shareLink } = usePageLink()

  return (
    <Card className="gap-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="title2">
            Booking page
          </Text>
          <PublishedBadge isPublished={published} />
        </View>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {published ? displayUrl : 'Publish it, and clients can book you from a link.'}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          icon={published ? undefined : 'eye-outline'}
          label={published ? 'View page' : 'Preview and publish'}
          onPress={() => router.push('/booking-page')}
        />
        {published && (
          <>
            <IconButton
              size="large"
              variant="outline"
              icon="link-outline"
              label="Copy link"
              onPress={() => void copyLink()}
            />
            <IconButton
              size="large"
              variant="outline"
              icon="share-outline"
              label="Share link"
              onPress={() => void shareLink()}
            />
          </>
        )}
      </View>
    </Card>
  )
}
