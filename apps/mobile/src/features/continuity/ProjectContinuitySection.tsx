import { router } from 'expo-router'

import type { Project } from '@/api/generated'
import { useProjectLooksQuery } from '@/api/looks'
import { ListCard, ListItem } from '@/components'
import { FaceThumbnail } from '@/features/looks/chart/FaceThumbnail'
import { formatCount } from '@/formatting/text'

import { groupByCharacter } from './continuityLooks'

type Props = { project: Project }

export function ProjectContinuitySection({ project }: Props) {
  const looks = useProjectLooksQuery(project.id).data ?? []
  if (project.kind !== 'production' || looks.length === 0) return null
  const names = groupByCharacter(looks).map(({ name }) => name)

  return (
    <ListCard>
      <ListItem
        leading={<FaceThumbnail colors={looks[0]?.face_colors} />}
        title="Continuity"
        subtitle={`${formatCount(looks.length, 'look')} · ${names.join(', ')}`}
        onPress={() => router.push(`/projects/${project.id}/continuity`)}
      />
    </ListCard>
  )
}
