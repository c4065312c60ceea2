import { useState } from 'react'
import { View } from 'react-native'

import type { Look, Project } from '@/api/generated'
import { useProjectLooksQuery } from '@/api/looks'
import {
  Button,
  EmptyState,
  ListCard,
  QueryBoundary,
  ScreenLayout,
  ScreenList,
  SearchField,
  SectionHeader,
} from '@/components'
import { LookRow } from '@/features/looks/LookRow'
import { ProjectBoundary } from '@/features/projects/ProjectBoundary'
import { usePdfSharing } from '@/features/sharing/usePdfSharing'
import { useIsOnline } from '@/offline/useIsOnline'

import { groupByCharacter, searchLooks } from './continuityLooks'

type Props = { projectId: string }

export function ContinuityScreen({ projectId }: Props) {
  return (
    <ProjectBoundary projectId={projectId} navigationTitle="Continuity">
      {(project) => <Continuity project={project} />}
    </ProjectBoundary>
  )
}

function Continuity({ project }: { project: Project }) {
  const isOnline = useIsOnline()
  const looksQuery = useProjectLooksQuery(project.id)
  const [query, setQuery] = useState('')
  const { sharePdf, isDownloading } = usePdfSharing({
    path: `/projects/${project.id}/continuity-book`,
    fileName: 'Continuity book.pdf',
  })
  const hasLooks = Boolean(looksQuery.data?.length)

  function renderLooks(looks: Look[]) {
    return (
      <ScreenList
        data={groupByCharacter(searchLooks(looks, query))}
        keyExtractor={({ name }) => name}
        onRefresh={looksQuery.refetch}
        renderItem={({ item: group }) => (
          <View className="gap-3">
            <SectionHeader title={group.name} detail={group.performers} />
            <ListCard>
              {group.looks.map((look) => (
                <LookRow key={look.id} look={look} />
              ))}
            </ListCard>
          </View>
        )}
        ListEmptyComponent={
          hasLooks ? (
            <EmptyState
              motif="search"
              title="No look matches"
              message="Try a character, a performer or a scene number."
            />
          ) : (
            <EmptyState
              motif="palette"
              title="No looks yet"
              message="Open a day, add its talent, and record each person’s look."
            />
          )
        }
      />
    )
  }

  return (
    <ScreenLayout
      body="fixed"
      navigation="back"
      overline={project.title}
      title="Continuity"
      headerContent={
        hasLooks && (
          <SearchField
            variant="inverse"
            placeholder="Character or scene"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        hasLooks && (
          <Button
            icon="share-outline"
            label={isOnline ? 'Export continuity book' : 'Export needs a connection'}
            disabled={!isOnline}
            loading={isDownloading}
            onPress={sharePdf}
          />
        )
      }
    >
      <QueryBoundary query={looksQuery}>{renderLooks}</QueryBoundary>
    </ScreenLayout>
  )
}
