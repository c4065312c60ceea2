import { router } from 'expo-router'

import { Button } from '@/components'

type Props = { onBeforeOpen?: () => void }

export function UpgradeButton({ onBeforeOpen }: Props) {
  return (
    <Button
      label="See Brushbook Pro"
      icon="sparkles-outline"
      onPress={() => {
        onBeforeOpen?.()
        router.push('/plan')
      }}
    />
  )
}
