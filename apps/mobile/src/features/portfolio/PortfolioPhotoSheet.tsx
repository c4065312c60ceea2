import { useState } from 'react'

import type { Photo } from '@/api/generated'
import type { SheetAction } from '@/components'
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet'
import { PORTFOLIO_TARGET } from '@/features/photos/photoTargets'
import { usePhotoCapture } from '@/features/photos/usePhotoCapture'

import { ClientPhotoSheet } from './ClientPhotoSheet'

type Props = {
  visible: boolean
  onClose: () => void
  title: string
  maxCount: number
  /** Receives no photos after a cancellation. */
  onSelect: (photos: Photo[]) => void
  initialClientId?: string | null
  extraActions?: SheetAction[]
}

/** Gets photos for the portfolio from the camera, the library or a client's history. */
export function PortfolioPhotoSheet({
  maxCount,
  onSelect,
  initialClientId,
  extraActions = [],
  ...sheet
}: Props) {
  const { capturePhotos } = usePhotoCapture()
  const [isClientSheetVisible, setIsClientSheetVisible] = useState(false)

  return (
    <>
      <PhotoSourceSheet
        {...sheet}
        onSelect={(source) => void capturePhotos(source, PORTFOLIO_TARGET, maxCount).then(onSelect)}
        extraActions={[
          {
            label: 'From a client’s photos',
            icon: 'people-outline',
            onPress: () => setIsClientSheetVisible(true),
          },
          ...extraActions,
        ]}
      />
      <ClientPhotoSheet
        visible={isClientSheetVisible}
        onClose={() => setIsClientSheetVisible(false)}
        initialClientId={initialClientId}
        onSelect={(photo) => onSelect([photo])}
      />
    </>
  )
}
