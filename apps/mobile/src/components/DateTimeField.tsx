import { useState } from 'react'

import { useAdapters, type DateTimePickerProps } from '@/adapters'

import { BottomSheet } from './BottomSheet'
import { Button } from './Button'
import { PickerField, type PickerFieldProps } from './PickerField'

type Props = PickerFieldProps &
  Omit<DateTimePickerProps, 'label'> & { valueText: string | undefined }

/** Opens the platform's picker for a DateField or a TimeField. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...field
}: Props) {
  const { dateTimePicker } = useAdapters()
  const [draft, setDraft] = useState<Date | null>(null)
  const pickerProps = { mode, label: field.label, minimumDate, maximumDate }

  function openPicker() {
    if (dateTimePicker.presentation === 'dialog')
      dateTimePicker.open({ ...pickerProps, value, onChange })
    else setDraft(value)
  }

  function commitDraft() {
    setDraft(null)
    if (draft) onChange(draft)
  }

  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
        onPress={openPicker}
      />
      {dateTimePicker.presentation === 'inline' && (
        <BottomSheet
          visible={draft !== null}
          onClose={() => setDraft(null)}
          title={field.label}
          footer={<Button label="Done" onPress={commitDraft} />}
        >
          {draft && <dateTimePicker.Picker {...pickerProps} value={draft} onChange={setDraft} />}
        </BottomSheet>
      )}
    </>
  )
}
