import type { Project } from '@/api/generated'
import { Card, SectionHeader, Text } from '@/components'

type Props = { project: Project }

export function ProjectNotesSection({ project }: Props) {
  if (!project.notes.trim()) return null

  return (
    <>
      <SectionHeader title="Notes" detail="Only you see these" />
      <Card>
        <Text>{project.notes.trim()}</Text>
      </Card>
    </>
  )
}
