import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getErrorMessage } from '@/api/errorMessages'
import {
  Button,
  Field,
  IconButton,
  ListCard,
  ListItem,
  Overlay,
  useFormField,
  useToast,
} from '@/components'
import { MediaThumbnail } from '@/features/photos/MediaThumbnail'
import { usePhotoPicker, type PhotoSource } from '@/features/photos/usePhotoPicker'
import { ZoomableImage } from '@/features/photos/ZoomableImage'
import { useUploadQueue } from '@/offline/useUploadQueue'

export function ReceiptField() {
  const { value: mediaId, setValue } = useFormField<string | null>('receipt_media_id')
  const uploadQueue = useUploadQueue()
  const { pickFiles } = usePhotoPicker()
  const showToast = useToast()
  const [isViewerOpen, setIsViewerOpen] = useState(false)

  async function addReceipt(source: PhotoSource) {
    const [file] = await pickFiles(source, 1)
    if (!file) return
    await uploadQueue.add(file, 'Receipt').then(setValue, (error: unknown) => {
      showToast({ tone: 'danger', message: getErrorMessage(error) })
    })
  }

  return (
    <Field label="Receipt" hint="Only you see it.">
      {mediaId ? (
        <>
          <ListCard>
            <ListItem
              leading={<MediaThumbnail mediaId={mediaId} label="Receipt photo" size={56} />}
              title="View receipt"
              onPress={() => setIsViewerOpen(true)}
              actions={
                <IconButton
                  icon="trash-outline"
                  label="Remove receipt"
                  onPress={() => setValue(null)}
                />
              }
            />
          </ListCard>
          {isViewerOpen && (
            <ReceiptViewer mediaId={mediaId} onClose={() => setIsViewerOpen(false)} />
          )}
        </>
      ) : (
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="outline"
            size="small"
            icon="camera-outline"
            label="Take photo"
            className="grow"
            onPress={() => void addReceipt('camera')}
          />
          <Button
            variant="outline"
            size="small"
            icon="images-outline"
            label="Library"
            className="grow"
            onPress={() => void addReceipt('library')}
          />
        </View>
      )}
    </Field>
  )
}

function ReceiptViewer({ mediaId, onClose }: { mediaId: string; onClose: () => void }) {
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const [isZoomed, setIsZoomed] = useState(false)

  return (
    <Overlay label="Receipt" onRequestClose={onClose}>
      <View className="flex-1 bg-text">
        <ZoomableImage
          mediaId={mediaId}
          label="Receipt"
          width={width}
          height={height}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
        />
        <View className="absolute left-5" style={{ top: insets.top + 8 }}>
          <IconButton variant="tonal" icon="close" label="Close receipt" onPress={onClose} />
        </View>
      </View>
    </Overlay>
  )
}
