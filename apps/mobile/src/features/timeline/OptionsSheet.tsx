import { useFormik } from 'formik'
import { View } from 'react-native'
import { z } from 'zod'

import {
  createValidator,
  FormSheet,
  FormTextField,
  FormTimeField,
  ListCard,
  Stepper,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { resizeArtistNames, type TimelineDraft } from './draft'
import { MAX_ARTIST_COUNT } from './tasks'
import { TimingFields } from './TimingFields'

const optionsSchema = z.object({
  artist_names: z.array(
    z.string().trim().min(1, 'Enter a name').max(200, 'Use 200 characters or fewer'),
  ),
})

type Props = {
  draft: TimelineDraft
  visible: boolean
  onClose: () => void
  onChange: (draft: TimelineDraft) => void
}

export function OptionsSheet({ draft, visible, onClose, onChange }: Props) {
  const format = useFormatters()
  const { date, minuteOfDay } = format.toWallClock(draft.readyBy)
  const formik = useFormik({
    initialValues: { ...draft.options, ready_by_min: minuteOfDay },
    validate: createValidator(optionsSchema),
    onSubmit: ({ ready_by_min, ...options }) => {
      const isTeamResized = options.artist_names.length !== draft.options.artist_names.length
      onChange({
        options: { ...options, artist_names: options.artist_names.map((name) => name.trim()) },
        readyBy: format.toInstant(date, ready_by_min),
        assignments: isTeamResized ? [] : draft.assignments,
      })
      onClose()
    },
  })
  const artistNames = formik.values.artist_names

  return (
    <FormSheet
      title="Times and artists"
      submitLabel="Update the plan"
      formik={formik}
      visible={visible}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <FormTimeField name="ready_by_min" label="Ready by" className="flex-1" />
        <FormTimeField name="ceremony_min" label="Ceremony" clearable className="flex-1" />
      </View>
      <ListCard>
        <Stepper
          label="Artists"
          min={1}
          max={MAX_ARTIST_COUNT}
          value={artistNames.length}
          onChange={(count) =>
            void formik.setFieldValue('artist_names', resizeArtistNames(artistNames, count))
          }
        />
      </ListCard>
      {artistNames.map((_, index) => (
        <FormTextField
          key={index}
          name={`artist_names.${index}`}
          label={`Artist ${index + 1}’s name`}
          autoCapitalize="words"
          selectTextOnFocus
        />
      ))}
      <TimingFields />
    </FormSheet>
  )
}
