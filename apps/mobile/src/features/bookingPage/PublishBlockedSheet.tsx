import { router } from 'expo-router'

import { useAvailabilityWindowsQuery } from '@/api/availabilityWindows'
import { getMessageForCode } from '@/api/errorMessages'
import { useServicesQuery } from '@/api/services'
import { BottomSheet, Button, Checklist } from '@/components'

/** What a page needs before clients can book on it. Empty until both lists have loaded. */
export function usePageRequirements() {
  const services = useServicesQuery().data
  const windows = useAvailabilityWindowsQuery().data
  if (!services || !windows) return []

  return [
    {
      label: 'A service that clients can see',
      isDone: services.some((service) => service.visible),
      href: services.length > 0 ? '/services' : '/services/new',
    },
    { label: 'Hours when they can book', isDone: windows.length > 0, href: '/availability' },
  ]
}

type Props = { visible: boolean; onClose: () => void }

export function PublishBlockedSheet({ visible, onClose }: Props) {
  const requirements = usePageRequirements()

  function openScreen(href: string) {
    onClose()
    router.push(href)
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      icon="alert-circle"
      tone="warning"
      title="Not ready to publish"
      message={getMessageForCode('publish_blocked')}
      footer={<Button variant="outline" label="Not now" onPress={onClose} />}
    >
      <Checklist
        items={requirements.map(({ label, isDone, href }) => ({
          label,
          isDone,
          onPress: isDone ? undefined : () => openScreen(href),
        }))}
      />
    </BottomSheet>
  )
}
