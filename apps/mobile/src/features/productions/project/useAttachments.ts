import { router } from 'expo-router'

import { useAdapters } from '@/adapters'
import type { PickedFile } from '@/adapters/camera'
import { getErrorMessage } from '@/api/errorMessages'
import type { Project, ProjectAttachment } from '@/api/generated'
import { useProjectEdits } from '@/api/projects'
import { useConfirm, useToast } from '@/components'
import { usePhotoPicker, type PhotoSource } from '@/features/photos/usePhotoPicker'
import { useFormatters } from '@/formatting/useFormatters'
import { useAccountData } from '@/offline/AccountDataContext'
import { createId } from '@/offline/ids'

import { getNextSort } from './childRows'

const MAX_NAME_LENGTH = 200
const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|webp|heic)$/i

type FileType = ProjectAttachment['file_type']

export function useAttachments(project: Project) {
  const { documentPicker, sharing } = useAdapters()
  const { uploadQueue, mediaFiles } = useAccountData()
  const { updateProject } = useProjectEdits()
  const { pickFiles } = usePhotoPicker()
  const format = useFormatters()
  const confirm = useConfirm()
  const showToast = useToast()
  const showError = (message: string) => showToast({ tone: 'danger', message })

  async function saveFile(file: PickedFile, name: string, file_type: FileType) {
    try {
      const media_id = await uploadQueue.add(file, `${name}, ${project.title}`)
      const row = { id: createId(), sort: getNextSort(project.attachments) }
      updateProject(project, { attachments: [{ ...row, media_id, name, file_type }] })
    } catch (error) {
      showError(getErrorMessage(error))
    }
  }

  async function sharePdf({ media_id, name }: ProjectAttachment) {
    const content = await mediaFiles.loadContent(media_id)
    const fileName = `${name.replace(/[\\/:*?"<>|#%]/g, '-').slice(0, 60)}.pdf`
    await sharing.shareFile({ fileName, mimeType: 'application/pdf', content })
  }

  return {
    async attachDocument() {
      const file = await documentPicker.pickDocument().catch(() => {
        showError('Your files didn’t open. Try again.')
        return null
      })
      if (!file) return
      const extension = EXTENSION_PATTERN.exec(file.name)?.[1]?.toLowerCase()
      if (!extension) {
        showError('Choose a PDF or an image.')
        return
      }
      const name = file.name.replace(EXTENSION_PATTERN, '').slice(0, MAX_NAME_LENGTH).trim()
      await saveFile(file, name || 'File', extension === 'pdf' ? 'pdf' : 'image')
    },

    async attachPhoto(source: PhotoSource) {
      const [file] = await pickFiles(source, 1)
      if (file) await saveFile(file, `Photo, ${format.formatDateTime(new Date())}`, 'image')
    },

    /** The app shows an image itself, and hands a PDF to the phone's viewers. */
    openAttachment(attachment: ProjectAttachment) {
      if (attachment.file_type === 'image') {
        router.push(`/projects/${project.id}/attachments/${attachment.id}`)
      } else {
        sharePdf(attachment).catch((error: unknown) => showError(getErrorMessage(error)))
      }
    },

    async removeAttachment({ id, media_id, name }: ProjectAttachment) {
      const isConfirmed = await confirm({
        title: `Remove ${name}?`,
        message: 'It is deleted from all your devices.',
        confirmLabel: 'Remove file',
        cancelLabel: 'Keep it',
        destructive: true,
      })
      if (!isConfirmed) return
      updateProject(project, { attachments: [{ id, deleted: true }] })
      await uploadQueue.discard(media_id)
    },
  }
}
