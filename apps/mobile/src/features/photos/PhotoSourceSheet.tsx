import { ActionSheet, type SheetAction } from '@/components'

import type { PhotoSource } from './usePhotoPicker'

type Props = {
  visible: boolean
  onClose: () => void
  title: string
  onSelect: (source: PhotoSource) => void
  extraActions?: SheetAction[]
}

export function PhotoSourceSheet({ onSelect, extraActions = [], ...sheet }: Props) {
  return (
    <ActionSheet
      {...sheet}
      actions={[
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => onSelect('camera') },
        {
          label: 'Choose from library',
          icon: 'images-outline',
          onPress: () => onSelect('library'),
        },
        ...extraActions,
      ]}
    />
  )
}
