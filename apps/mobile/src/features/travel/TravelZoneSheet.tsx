import { useFormik } from 'formik'
import { View } from 'react-native'
import { z } from 'zod'

import type { TravelZone } from '@/api/generated'
import { useTravelZoneEdits } from '@/api/travelZones'
import {
  Button,
  createValidator,
  FormMoneyField,
  FormNumberField,
  FormSheet,
  FormTextField,
  useConfirm,
} from '@/components'
import { MAX_MINUTES } from '@/features/bookings/editor/bookingFormValues'
import { shortTextSchema } from '@/features/documents/editor/documentFormValues'
import { priceSchema } from '@/features/services/serviceFormValues'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'

const formSchema = z.object({
  name: shortTextSchema.trim().min(1, 'Name this zone'),
  description: shortTextSchema.trim(),
  fee_cents: priceSchema.transform((cents) => cents ?? 0),
  travel_min: z.number('Enter the minutes').max(MAX_MINUTES, 'At most 24 hours'),
})

const EMPTY_VALUES = { name: '', description: '', fee_cents: null, travel_min: 30 }

type Props = { zone: TravelZone | null; visible: boolean; onClose: () => void }

export function TravelZoneSheet({ zone, visible, onClose }: Props) {
  const { createTravelZone, updateTravelZone, deleteTravelZone } = useTravelZoneEdits()
  const { moneyFormat } = useFormatters()
  const confirm = useConfirm()
  const formik = useFormik<z.input<typeof formSchema>>({
    initialValues: zone ? formSchema.parse(zone) : EMPTY_VALUES,
    validate: createValidator(formSchema),
    onSubmit(values) {
      const body = formSchema.parse(values)
      if (zone) updateTravelZone(zone, diffValues(formSchema.parse(zone), body))
      else createTravelZone(body)
      onClose()
    },
  })

  async function confirmDeletion(deletedZone: TravelZone) {
    const isConfirmed = await confirm({
      title: `Delete ${deletedZone.name}?`,
      message: 'It leaves your page. Bookings there keep their fee and travel time.',
      confirmLabel: 'Delete zone',
      destructive: true,
    })
    if (!isConfirmed) return
    deleteTravelZone(deletedZone)
    onClose()
  }

  return (
    <FormSheet
      title={zone ? 'Travel zone' : 'New travel zone'}
      formik={formik}
      visible={visible}
      onClose={onClose}
      secondaryAction={
        zone && (
          <Button variant="destructive" label="Delete" onPress={() => void confirmDeletion(zone)} />
        )
      }
    >
      <FormTextField name="name" label="Name" placeholder="In town" />
      <FormTextField
        name="description"
        label="Areas covered"
        placeholder="Towns, postcodes or a distance"
      />
      <View className="flex-row gap-3">
        <FormMoneyField name="fee_cents" label="Fee" moneyFormat={moneyFormat} className="flex-1" />
        <FormNumberField name="travel_min" label="Time each way" suffix="min" className="flex-1" />
      </View>
    </FormSheet>
  )
}
