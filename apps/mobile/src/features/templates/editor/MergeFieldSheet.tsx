import { View } from 'react-native'

import { BottomSheet, Chip } from '@/components'

import { MERGE_FIELDS, type MergeField } from '../mergeFields'

type Props = { visible: boolean; onSelect: (field: MergeField) => void; onClose: () => void }

export function MergeFieldSheet({ visible, onSelect, onClose }: Props) {
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Insert a merge field"
      message="It goes where your cursor was, and fills in when you send."
    >
      <View className="flex-row flex-wrap gap-2 pb-2">
        {(Object.keys(MERGE_FIELDS) as MergeField[]).map((field) => (
          <Chip
            key={field}
            label={MERGE_FIELDS[field].label}
            onPress={() => {
              onClose()
              onSelect(field)
            }}
          />
        ))}
      </View>
    </BottomSheet>
  )
}
