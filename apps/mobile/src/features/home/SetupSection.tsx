import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import { Button, Checklist, ProgressBar, SectionHeader } from '@/components'
import { useAccountData } from '@/offline/AccountDataContext'

import { useSetupSteps } from './useSetupSteps'

const DISMISSED_STORAGE_KEY = 'setup-checklist-dismissed'

/** An artist who takes bookings without a public page can dismiss the checklist. */
function useDismissal() {
  const { storage } = useAccountData()
  const query = useQuery({
    queryKey: [DISMISSED_STORAGE_KEY],
    queryFn: async () => (await storage.getItem(DISMISSED_STORAGE_KEY)) !== null,
    networkMode: 'always',
  })

  async function dismissChecklist() {
    await storage.setItem(DISMISSED_STORAGE_KEY, 'true')
    await query.refetch()
  }

  return { isDismissed: query.data ?? true, dismissChecklist }
}

export function SetupSection() {
  const { steps } = useSetupSteps()
  const { isDismissed, dismissChecklist } = useDismissal()
  const doneCount = steps.filter(({ isDone }) => isDone).length
  const hasBooking = steps.some(({ key, isDone }) => key === 'booking' && isDone)
  if (isDismissed || doneCount === steps.length) return null

  return (
    <>
      <SectionHeader
        title="Get set up"
        detail={`${doneCount} of ${steps.length} done`}
        trailing={
          <ProgressBar
            label="Set-up progress"
            color="success"
            progress={doneCount / steps.length}
            className="w-16"
          />
        }
      />
      <Checklist
        items={steps.map(({ label, isDone, href }) => ({
          label,
          isDone,
          onPress: isDone ? undefined : () => router.push(href),
        }))}
      />
      {hasBooking && (
        <Button
          variant="ghost"
          size="small"
          label="Hide this list"
          onPress={() => void dismissChecklist()}
        />
      )}
    </>
  )
}
