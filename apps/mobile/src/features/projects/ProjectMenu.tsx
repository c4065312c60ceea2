import { router } from 'expo-router'

import type { Project } from '@/api/generated'
import { useProjectBookingsQuery, useProjectEdits } from '@/api/projects'
import { navigateBack, OverflowMenu, useConfirm, type SheetAction } from '@/components'

type Props = { project: Project }

export function ProjectMenu({ project }: Props) {
  const confirm = useConfirm()
  const { deleteProject } = useProjectEdits()
  const weddingDay = useProjectBookingsQuery(project.id).data?.findLast(
    ({ kind, status }) => kind === 'party' && (status === 'requested' || status === 'confirmed'),
  )

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this project?',
      message: 'Its bookings, invoices and payments stay. They are no longer grouped.',
      confirmLabel: 'Delete project',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    navigateBack()
    deleteProject(project)
  }

  const actions: (SheetAction | undefined)[] = [
    {
      label: 'Edit project',
      icon: 'create-outline',
      onPress: () => router.push(`/projects/${project.id}/edit`),
    },
    weddingDay && {
      label: 'Postpone',
      subtitle: 'Payments and paperwork stay',
      icon: 'calendar-outline',
      onPress: () => router.push(`/bookings/${weddingDay.id}/reschedule`),
    },
    {
      label: 'Delete project',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => void confirmDeletion(),
    },
  ]

  return (
    <OverflowMenu
      title={project.title}
      actions={actions.filter((action) => action !== undefined)}
    />
  )
}
