import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import type { RateCard } from '@/api/generated'
import { useRateCardEdits } from '@/api/rateCards'
import {
  Button,
  createValidator,
  FormTextField,
  ScreenLayout,
  useConfirm,
  useUnsavedChangesGuard,
} from '@/components'
import { diffValues } from '@/offline/patches'

import { RatesFields } from './RatesFields'
import { ratesFormSchema, toRates, toRatesFormValues } from './ratesForm'

const formSchema = ratesFormSchema.extend({
  name: z.string().trim().min(1, 'Name this rate card').max(200, 'Use 200 characters or fewer'),
})

/** Without `card`, it creates one. */
type Props = { card?: RateCard }

export function RateCardForm({ card }: Props) {
  const confirm = useConfirm()
  const { createRateCard, updateRateCard, deleteRateCard } = useRateCardEdits()
  const formik = useFormik({
    initialValues: { name: card?.name ?? '', ...toRatesFormValues(card?.rates ?? null) },
    validate: createValidator(formSchema),
    onSubmit: saveCard,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  function saveCard() {
    const { initialValues, values } = formik
    const edited = { name: values.name.trim(), rates: toRates(values) }
    if (card) {
      const initial = { name: initialValues.name, rates: toRates(initialValues) }
      updateRateCard(card, diffValues(initial, edited))
    } else {
      createRateCard(edited)
    }
    leaveScreen()
  }

  async function confirmDeletion(deletedCard: RateCard) {
    const isConfirmed = await confirm({
      title: 'Delete this rate card?',
      message: 'Jobs that use it keep their rates.',
      confirmLabel: 'Delete rate card',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    leaveScreen()
    deleteRateCard(deletedCard)
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={card ? 'Edit rate card' : 'New rate card'}
        footer={<Button label="Save rate card" onPress={() => void formik.submitForm()} />}
      >
        <FormTextField name="name" label="Name" placeholder="Commercial, editorial, film…" />
        <RatesFields />
        {card && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete rate card"
            onPress={() => void confirmDeletion(card)}
          />
        )}
      </ScreenLayout>
    </FormikProvider>
  )
}
