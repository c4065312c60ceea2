import type { Camera, PickedFile } from '@/adapters/camera'

function openFileChooser(maxCount: number): Promise<PickedFile[]> {
  const input = document.createElement('input')
  input.type = 'file'
  input.accept = 'image/*'
  input.multiple = maxCount > 1
  return new Promise((resolve) => {
    input.oncancel = () => resolve([])
    input.onchange = () => {
      const chosenFiles = Array.from(input.files ?? []).slice(0, maxCount)
      resolve(chosenFiles.map((file) => ({ uri: URL.createObjectURL(file) })))
    }
    input.click()
  })
}

/** `localStorage['permission:camera'] = 'denied'` simulates a refusal; so does `library`. */
function isDenied(permission: 'camera' | 'library'): boolean {
  return localStorage.getItem(`permission:${permission}`) === 'denied'
}

/** Replaces the camera and the photo library with the browser's file chooser. */
export const camera: Camera = {
  takePhoto: async () => (isDenied('camera') ? 'denied' : openFileChooser(1)),
  pickPhotos: async (maxCount) => (isDenied('library') ? 'denied' : openFileChooser(maxCount)),
  recoverPhotos: async () => [],
  async openSettings() {
    localStorage.removeItem('permission:camera')
    localStorage.removeItem('permission:library')
  },
}
