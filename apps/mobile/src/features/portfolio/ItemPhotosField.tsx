import { useState } from 'react'
import { Pressable, View } from 'react-native'

import type { Photo, PortfolioItem } from '@/api/generated'
import { usePortfolioEdits, type ItemPhotos } from '@/api/portfolio'
import { Icon, Text, useToast, type SheetAction } from '@/components'
import { ImageLabel } from '@/features/photos/ImageLabel'
import { MediaThumbnail } from '@/features/photos/MediaThumbnail'

import { PortfolioPhotoSheet } from './PortfolioPhotoSheet'

type Side = 'before' | 'after'

type Props = { item: PortfolioItem; onChange: () => void }

/** The item's one or two photos. A change is saved at once, apart from the rest of the form. */
export function ItemPhotosField({ item, onChange }: Props) {
  const { replacePhotos } = usePortfolioEdits()
  const showToast = useToast()
  const [side, setSide] = useState<Side>('after')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { photo, pair_photo: pairPhoto } = item

  function openSheet(nextSide: Side) {
    setSide(nextSide)
    setIsSheetVisible(true)
  }

  function savePhotos(photos: ItemPhotos) {
    if (photos.photo.id === photos.pairPhoto?.id) {
      showToast({ tone: 'danger', message: 'Before and after need two different photos.' })
      return
    }
    replacePhotos(item, photos)
    onChange()
    if (item.public) showToast({ message: 'Photos changed. Publish again to show them.' })
  }

  function selectPhoto([selected]: Photo[]) {
    if (!selected) return
    savePhotos(side === 'after' ? { photo: selected, pairPhoto } : { photo, pairPhoto: selected })
  }

  const pairActions: SheetAction[] = pairPhoto
    ? [
        {
          label: 'Swap before and after',
          icon: 'swap-horizontal',
          onPress: () => savePhotos({ photo: pairPhoto, pairPhoto: photo }),
        },
        {
          label: 'Remove the before photo',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => savePhotos({ photo }),
        },
      ]
    : []

  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        {pairPhoto ? (
          <MediaThumbnail
            mediaId={pairPhoto.media_id}
            label="Change the before photo"
            onPress={() => openSheet('before')}
          >
            <ImageLabel label="Before" />
            <EditMark />
          </MediaThumbnail>
        ) : (
          <Pressable
            role="button"
            onPress={() => openSheet('before')}
            className="aspect-square items-center justify-center gap-1 rounded-lg border border-dashed border-borderStrong p-3 active:opacity-70"
          >
            <Icon name="add-circle-outline" size={26} color="primary" />
            <Text variant="small" weight="semibold" color="primary" className="text-center">
              Add a before photo
            </Text>
          </Pressable>
        )}
      </View>
      <View className="flex-1">
        <MediaThumbnail
          mediaId={photo.media_id}
          label="Change the photo"
          onPress={() => openSheet('after')}
        >
          {pairPhoto && <ImageLabel label="After" />}
          <EditMark />
        </MediaThumbnail>
      </View>
      <PortfolioPhotoSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={side === 'before' ? 'Before photo' : 'Finished look'}
        maxCount={1}
        initialClientId={photo.client_id}
        onSelect={selectPhoto}
        extraActions={pairActions}
      />
    </View>
  )
}

function EditMark() {
  return (
    <View className="absolute right-1.5 top-1.5 h-7 w-7 items-center justify-center rounded-full bg-surface">
      <Icon name="pencil" size={14} color="primary" />
    </View>
  )
}
