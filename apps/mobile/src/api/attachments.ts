import { useQuery } from '@tanstack/react-query'

import { useAccountData } from '@/offline/AccountDataContext'
import { useUploadState } from '@/offline/useUploadQueue'

import type { Project, ProjectAttachment } from './generated'

/** Keeps the projects' files on the device, in the renditions that open them. */
export function useAttachmentPrefetch(projects: Project[]): void {
  const { mediaFiles } = useAccountData()
  const uploads = useUploadState((state) => state.uploads)
  const listMediaIds = (fileType: ProjectAttachment['file_type']) =>
    projects
      .flatMap(({ attachments }) => attachments)
      .filter(({ file_type }) => file_type === fileType)
      .map(({ media_id }) => media_id)
      // A file is downloaded when its upload ends, which deletes the local copy.
      .filter((mediaId) => uploads.every((upload) => upload.mediaId !== mediaId))
  const [pdfIds, imageIds] = [listMediaIds('pdf'), listMediaIds('image')]

  useQuery({
    queryKey: ['attachment-prefetch', pdfIds, imageIds],
    queryFn: async () => {
      await mediaFiles.prefetch(pdfIds, 'original')
      await mediaFiles.prefetch(imageIds, 'large')
      return null
    },
    enabled: pdfIds.length + imageIds.length > 0,
    persister: undefined,
    // Another device's attachment can arrive before its file, whose upload emits a `media` event.
    meta: { invalidatedBy: ['media'] },
  })
}
