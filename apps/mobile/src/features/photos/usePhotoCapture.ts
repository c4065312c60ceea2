import type { PickedFile } from '@/adapters/camera'
import { getErrorMessage } from '@/api/errorMessages'
import type { Photo } from '@/api/generated'
import { usePhotoEdits, type PhotoTarget } from '@/api/photos'
import { useToast } from '@/components'
import { useAccountData } from '@/offline/AccountDataContext'

import { clearPendingCapture, savePendingCapture } from './pendingCapture'
import { usePhotoPicker, type PhotoSource } from './usePhotoPicker'

/** Picks photos and saves them to a target. It works offline, and shows its own errors. */
export function usePhotoCapture() {
  const { storage } = useAccountData()
  const { pickFiles, deniedSource } = usePhotoPicker()
  const { createPhoto } = usePhotoEdits()
  const showToast = useToast()

  function showError(error: unknown) {
    showToast({ tone: 'danger', message: getErrorMessage(error) })
  }

  async function saveFiles(files: PickedFile[], target: PhotoTarget): Promise<Photo[]> {
    const photos: Photo[] = []
    for (const file of files) {
      await createPhoto(file, target).then((photo) => photos.push(photo), showError)
    }
    await clearPendingCapture(storage).catch(showError)
    return photos
  }

  async function capturePhotos(source: PhotoSource, target: PhotoTarget, maxCount?: number) {
    await savePendingCapture(storage, target).catch(showError)
    return saveFiles(await pickFiles(source, maxCount), target)
  }

  return { capturePhotos, saveFiles, deniedSource }
}
