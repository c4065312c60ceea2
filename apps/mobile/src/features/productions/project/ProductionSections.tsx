import { router } from 'expo-router'

import type { Project } from '@/api/generated'
import { ListCard, ListItem, SectionHeader } from '@/components'
import { describeDayRate, describeExtras } from '@/features/rateCards/rateText'
import { useFormatters } from '@/formatting/useFormatters'

import { BillToSection } from '../billing/BillToSection'
import { AttachmentsSection } from './AttachmentsSection'
import { CrewSection } from './CrewSection'

type Props = { project: Project }

/** The parts of the project screen that only a production has. */
export function ProductionSections({ project }: Props) {
  const format = useFormatters()
  const { id, kind, rates } = project
  if (kind !== 'production') return null

  return (
    <>
      <SectionHeader title="Rates" />
      <ListCard>
        <ListItem
          icon="pricetags-outline"
          title={rates ? describeDayRate(rates, format) : 'Add rates'}
          subtitle={rates ? describeExtras(rates, format) : 'Price the days, and count overtime'}
          onPress={() => router.push(`/projects/${id}/rates`)}
        />
      </ListCard>
      <BillToSection project={project} />
      <AttachmentsSection project={project} />
      <CrewSection project={project} />
    </>
  )
}
