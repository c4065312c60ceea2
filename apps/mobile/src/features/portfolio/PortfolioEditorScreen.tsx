import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'
import { router, useLocalSearchParams } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import type { PortfolioItem } from '@/api/generated'
import { zPortfolioItemUpdate } from '@/api/generated/zod.gen'
import { usePortfolioEdits, usePortfolioItemQuery } from '@/api/portfolio'
import {
  Button,
  createValidator,
  FormDateField,
  FormSkeleton,
  FormSwitch,
  FormTextField,
  IconButton,
  ListCard,
  ScreenLayout,
  SectionHeader,
  useConfirm,
  useUnsavedChangesGuard,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'
import { useIsOnline } from '@/offline/useIsOnline'

import { CategoryField } from './CategoryField'
import { ItemPhotosField } from './ItemPhotosField'
import { usePublishItem } from './usePublishItem'

const HEADER = { navigation: 'close', navigationTitle: 'Edit look' } as const

function toFormValues({ caption, category, credits, embargo_date, ...item }: PortfolioItem) {
  return { caption, category, credits, embargo_date, public: item.public }
}

type Props = { item: PortfolioItem }

function PortfolioForm({ item }: Props) {
  const { updateItem, deleteItem } = usePortfolioEdits()
  const { publishItem } = usePublishItem()
  const confirm = useConfirm()
  const today = useFormatters().getToday()
  const canPublish = useIsOnline() || item.public
  const [initialValues] = useState(() => toFormValues(item))

  const formik = useFormik({
    initialValues,
    validate: createValidator(zPortfolioItemUpdate),
    onSubmit: async (values, { resetForm }) => {
      // The details are queued first, so an embargo is in force before the item becomes public.
      const savedValues = { ...values, public: item.public && values.public }
      updateItem(item, diffValues(formik.initialValues, savedValues))
      const needsPublishing = values.public && !item.public
      if (!needsPublishing || (await publishItem(item.id))) leaveScreen()
      else resetForm({ values: savedValues })
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete from your portfolio?',
      message: item.photo.client_id
        ? 'The photo stays in the client’s history.'
        : 'Brushbook’s copy of the photo is deleted too. This can’t be undone.',
      confirmLabel: 'Delete look',
      destructive: true,
    })
    if (!isConfirmed) return
    leaveScreen(() => {
      router.dismissTo('/portfolio')
      deleteItem(item)
    })
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        {...HEADER}
        actions={
          <IconButton
            variant="inverse"
            icon="trash-outline"
            label="Delete look"
            onPress={() => void confirmDeletion()}
          />
        }
        footer={
          <Button
            label={formik.values.public && !item.public ? 'Save and publish' : 'Save'}
            loading={formik.isSubmitting}
            onPress={() => void formik.submitForm()}
          />
        }
      >
        <ItemPhotosField item={item} onChange={() => void formik.setFieldValue('public', false)} />
        <ListCard>
          <FormSwitch
            name="public"
            label="Show on my booking page"
            subtitle={
              canPublish
                ? 'With its caption, category and credits'
                : 'Publishing needs a connection'
            }
            disabled={!canPublish && !formik.values.public}
          />
        </ListCard>
        <FormTextField name="caption" label="Caption" placeholder="Soft bronze bridal" />
        <CategoryField />
        <SectionHeader title="For published work" />
        <FormTextField
          name="credits"
          label="Credits"
          placeholder="Photographer, model, hair, publication"
          multiline
        />
        <FormDateField
          name="embargo_date"
          label="Embargo until"
          hint="Even when published, it stays hidden until this day."
          minDate={today}
          clearable
        />
      </ScreenLayout>
    </FormikProvider>
  )
}

export function PortfolioEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const itemQuery = usePortfolioItemQuery(id)
  if (itemQuery.data) return <PortfolioForm item={itemQuery.data} />

  return (
    <RecordFallbackScreen
      {...HEADER}
      query={itemQuery}
      notFound={{ motif: 'photos', title: 'This look was deleted' }}
      skeleton={<FormSkeleton />}
    />
  )
}
