import { router } from 'expo-router'
import { useState } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import { useBusiness, useSetPublished } from '@/api/business'
import { getErrorMessage } from '@/api/errorMessages'
import {
  ActionSheet,
  Alert,
  Button,
  IconButton,
  ListCard,
  ScreenLayout,
  Switch,
  useConfirm,
  useToast,
  type SheetAction,
} from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

import { PagePreview } from './PagePreview'
import { PublishBlockedSheet, usePageRequirements } from './PublishBlockedSheet'
import { ShareButtons } from './ShareButtons'
import { usePageLink } from './usePageLink'

const EDIT_ACTIONS: SheetAction[] = [
  {
    label: 'Name, logo and colour',
    icon: 'color-palette-outline',
    onPress: () => router.push('/business-profile'),
  },
  { label: 'Services', icon: 'brush-outline', onPress: () => router.push('/services') },
  {
    label: 'Hours and policies',
    icon: 'time-outline',
    onPress: () => router.push('/availability'),
  },
]

export function BookingPageScreen() {
  const { published } = useBusiness()
  const { displayUrl } = usePageLink()
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const showToast = useToast()
  const publishing = useSetPublished()
  const isBookable = usePageRequirements().every(({ isDone }) => isDone)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  function setPublished(isPublished: boolean) {
    publishing.mutate(isPublished, {
      onSuccess: () =>
        showToast({ message: isPublished ? 'Your page is live' : 'Page taken down' }),
      onError(error) {
        if (hasErrorCode(error, 'publish_blocked')) return
        showToast({ tone: 'danger', message: getErrorMessage(error) })
      },
    })
  }

  async function confirmUnpublishing() {
    const isConfirmed = await confirm({
      title: 'Take your page down?',
      message: 'Your link stops taking bookings until you publish again. Existing bookings stay.',
      confirmLabel: 'Take it down',
      destructive: true,
    })
    if (isConfirmed) setPublished(false)
  }

  return (
    <ScreenLayout
      body="fixed"
      navigation="back"
      title="Booking page"
      actions={
        <IconButton
          variant="inverse"
          icon="create-outline"
          label="Edit page"
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        published ? (
          <ShareButtons />
        ) : (
          <Button
            icon="globe-outline"
            label="Publish"
            loading={publishing.isPending}
            disabled={!isOnline}
            onPress={() => setPublished(true)}
          />
        )
      }
    >
      <ListCard>
        <Switch
          label="Open to clients"
          subtitle={published ? displayUrl : 'Only you can see this preview.'}
          value={published}
          disabled={!isOnline || publishing.isPending}
          onChange={(isOn) => (isOn ? setPublished(true) : void confirmUnpublishing())}
        />
      </ListCard>
      {published && !isBookable && (
        <Alert
          tone="warning"
          title="Clients can’t book."
          message="Your page needs a visible service and a booking window."
        />
      )}
      <PagePreview />
      <ActionSheet
        visible={isMenuOpen}
        title="Edit your page"
        actions={EDIT_ACTIONS}
        onClose={() => setIsMenuOpen(false)}
      />
      <PublishBlockedSheet
        visible={hasErrorCode(publishing.error, 'publish_blocked')}
        onClose={publishing.reset}
      />
    </ScreenLayout>
  )
}
