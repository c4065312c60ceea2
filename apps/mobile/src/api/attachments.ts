import { useUploadState } from '@/offline/useUploadQueue'

import type { Project, ProjectAttachment } from './generated'
import { useMediaPrefetch } from './media'

/** Keeps the projects' files on the device, in the renditions that open them. */
export function useAttachmentPrefetch(projects: Project[]): void {
  const uploads = useUploadState((state) => state.uploads)
  const listMediaIds = (fileType: ProjectAttachment['file_type']) =>
    projects
      .flatMap(({ attachments }) => attachments)
      .filter(({ file_type }) => file_type === fileType)
      .map(({ media_id }) => media_id)
      // A file is downloaded when its upload ends, which deletes the local copy.
      .filter((mediaId) => uploads.every((upload) => upload.mediaId !== mediaId))

  useMediaPrefetch(listMediaIds('pdf'), 'original')
  useMediaPrefetch(listMediaIds('image'), 'large')
}
