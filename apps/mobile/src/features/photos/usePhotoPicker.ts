import { useState } from 'react'

import { useAdapters } from '@/adapters'
import type { PickedFile, PickResult } from '@/adapters/camera'
import { useConfirm, useToast } from '@/components'

export type PhotoSource = 'camera' | 'library'

const MAX_PICK_COUNT = 20

const SOURCE_TEXTS = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'Allow it in Settings to take photos here. You can still choose from your library.',
    failure: 'The camera didn’t open. Try again, or choose from your library.',
  },
  library: {
    icon: 'images-outline',
    title: 'Photo library access is off',
    message: 'Allow it in Settings to choose photos. You can still take one with the camera.',
    failure: 'Your library didn’t open, or the photo isn’t on this phone. Try again.',
  },
} as const

/** Opens the camera or the library. A refused permission is explained, and gives no files. */
export function usePhotoPicker() {
  const { camera } = useAdapters()
  const confirm = useConfirm()
  const showToast = useToast()
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null)

  async function pickFiles(source: PhotoSource, maxCount = MAX_PICK_COUNT): Promise<PickedFile[]> {
    const { failure, ...prompt } = SOURCE_TEXTS[source]
    let result: PickResult
    try {
      result = await (source === 'camera'
        ? camera.takePhoto()
        : camera.pickPhotos(Math.min(maxCount, MAX_PICK_COUNT)))
    } catch {
      showToast({ tone: 'danger', message: failure })
      return []
    }
    setDeniedSource(result === 'denied' ? source : null)
    if (result !== 'denied') return result

    if (await confirm({ ...prompt, confirmLabel: 'Open Settings', cancelLabel: 'Not now' })) {
      await camera.openSettings()
    }
    return []
  }

  return { pickFiles, deniedSource }
}
