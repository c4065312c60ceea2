import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon, ProgressBar } from '@/components'
import { useUpload } from '@/offline/useUploadQueue'

import { MediaImage } from './MediaImage'

type Props = {
  mediaId: string
  label: string
  /** Without it the thumbnail is as wide as its parent. */
  size?: number
  onPress?: () => void
  /** Drawn over the image. */
  children?: ReactNode
}

/** A square image that shows the state of its upload. */
export function MediaThumbnail({ mediaId, label, size, onPress, children }: Props) {
  const { upload, progress } = useUpload(mediaId)
  const uploadLabel = upload?.refusalCode ? ', upload failed' : ', not uploaded yet'
  const isSmall = size !== undefined && size < 64
  const className = `aspect-square overflow-hidden bg-surfaceMuted ${isSmall ? 'rounded-sm' : 'rounded-lg'}`
  const frameProps = { 'aria-label': upload ? label + uploadLabel : label, style: { width: size } }

  const content = (
    <>
      <MediaImage mediaId={mediaId} />
      {upload && !isSmall && (
        <View
          className={`absolute left-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full ${upload.refusalCode ? 'bg-danger' : 'bg-text'}`}
        >
          <Icon name={upload.refusalCode ? 'alert' : 'cloud-upload'} size={14} color="onPrimary" />
        </View>
      )}
      {progress !== null && !isSmall && (
        <ProgressBar
          label="Uploading"
          progress={progress}
          className="absolute inset-x-2 bottom-2"
        />
      )}
      {children}
    </>
  )

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${className} active:opacity-70`}
      {...frameProps}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" className={className} {...frameProps}>
      {content}
    </View>
  )
}
