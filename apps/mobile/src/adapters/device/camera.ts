import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { Linking } from 'react-native'

import type { Camera } from '../camera'

export const camera: Camera = {
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied'
    return (await launchCameraAsync()).assets ?? []
  },
  async pickPhotos(maxCount) {
    // The system picker needs no permission on current phones, so none is requested first.
    try {
      const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }
      return (await launchImageLibraryAsync({ ...options, orderedSelection: true })).assets ?? []
    } catch (error) {
      const { status } = await getMediaLibraryPermissionsAsync()
      if (status === PermissionStatus.DENIED) return 'denied'
      throw error
    }
  },
  async recoverPhotos() {
    const result = await getPendingResultAsync()
    return result && 'assets' in result ? (result.assets ?? []) : []
  },
  openSettings: () => Linking.openSettings(),
}
