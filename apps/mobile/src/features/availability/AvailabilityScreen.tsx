import { useState } from 'react'

import { ScreenLayout, SegmentedControl } from '@/components'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { DatesTab } from './DatesTab'
import { HoursTab } from './HoursTab'
import { PoliciesTab } from './PoliciesTab'
import { RulesTab } from './RulesTab'

const TABS = [
  { value: 'hours', label: 'Hours' },
  { value: 'dates', label: 'Dates' },
  { value: 'rules', label: 'Rules' },
  { value: 'policies', label: 'Policies' },
] as const

export function AvailabilityScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('hours')
  const refreshScreen = useRefreshScreen()

  return (
    <ScreenLayout
      navigation="back"
      title="Availability"
      titleItalic="& policies"
      headerContent={
        <SegmentedControl variant="inverse" options={TABS} value={tab} onChange={setTab} />
      }
      onRefresh={refreshScreen}
    >
      {tab === 'hours' && <HoursTab />}
      {tab === 'dates' && <DatesTab />}
      {tab === 'rules' && <RulesTab />}
      {tab === 'policies' && <PoliciesTab />}
    </ScreenLayout>
  )
}
