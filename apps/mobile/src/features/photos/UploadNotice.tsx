import { router } from 'expo-router'

import { getMessageForCode } from '@/api/errorMessages'
import { Alert } from '@/components'
import { useUpload } from '@/offline/useUploadQueue'

type Props = { mediaId: string }

/** Says why a file exists only on this phone, or nothing once it is uploaded. */
export function UploadNotice({ mediaId }: Props) {
  const { upload, progress } = useUpload(mediaId)
  if (!upload) return null
  if (upload.refusalCode) {
    const action = { label: 'Review', onPress: () => router.push('/sync') }
    return <Alert message={getMessageForCode(upload.refusalCode)} action={action} />
  }
  const message =
    progress === null
      ? 'Saved on this phone. It will upload by itself.'
      : `Uploading, ${Math.round(progress * 100)}%`
  return <Alert tone="neutral" icon="cloud-upload-outline" message={message} />
}
