import type { Project } from '@/api/generated'
import { ListCard, SectionHeader } from '@/components'
import { DocumentRow } from '@/features/documents/DocumentRow'

import { useProjectRecords } from '../billing/useProjectRecords'

type Props = { project: Project }

export function ProjectDocumentsSection({ project }: Props) {
  const { documents } = useProjectRecords(project.id)
  if (documents.length === 0) return null

  return (
    <>
      <SectionHeader title="Quotes and invoices" />
      <ListCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} hideClient />
        ))}
      </ListCard>
    </>
  )
}
