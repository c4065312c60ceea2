import { router, useLocalSearchParams } from 'expo-router'

import { useBusiness } from '@/api/business'
import type { StarterTemplate } from '@/api/generated'
import { useStarterTemplatesQuery } from '@/api/templates'
import { ListCard, ListItem, QueryBoundary, ScreenLayout, SectionHeader } from '@/components'
import { WORK_TYPE_OPTIONS } from '@/features/businessProfile/WorkTypesField'

import { StarterNotice } from './StarterNotice'
import { describeTemplate, TEMPLATE_TYPES } from './templateText'

export function StarterListScreen() {
  const type = useLocalSearchParams<{ type?: string }>().type === 'intake' ? 'intake' : 'contract'
  const startersQuery = useStarterTemplatesQuery()
  const { work_types } = useBusiness()
  const getRank = ({ work_type }: StarterTemplate) => (work_types.includes(work_type) ? 0 : 1)

  return (
    <ScreenLayout navigation="close" navigationTitle={`New ${TEMPLATE_TYPES[type].noun}`}>
      <ListCard>
        <ListItem
          icon="create-outline"
          title="Start from blank"
          subtitle={type === 'contract' ? 'Write or paste your own' : 'Add your own questions'}
          onPress={() => router.replace(`/templates/new?type=${type}`)}
        />
      </ListCard>
      <SectionHeader title="Starters" />
      <QueryBoundary compact query={startersQuery}>
        {(starters) => (
          <ListCard>
            {starters
              .filter((starter) => starter.type === type)
              .sort((left, right) => getRank(left) - getRank(right))
              .map((starter) => (
                <StarterRow key={starter.id} starter={starter} />
              ))}
          </ListCard>
        )}
      </QueryBoundary>
      <StarterNotice />
    </ScreenLayout>
  )
}

function StarterRow({ starter }: { starter: StarterTemplate }) {
  const workType = WORK_TYPE_OPTIONS.find(({ value }) => value === starter.work_type)

  return (
    <ListItem
      icon={workType?.icon}
      title={starter.title}
      subtitle={[workType?.label, describeTemplate(starter)].filter(Boolean).join(' · ')}
      onPress={() => router.replace(`/templates/new?type=${starter.type}&starter=${starter.id}`)}
    />
  )
}
