import { FormikProvider, type FormikContextType } from 'formik'
import type { ReactNode } from 'react'

import { BottomSheet } from '../BottomSheet'
import { Button } from '../Button'
import { useConfirmDiscard } from '../useUnsavedChangesGuard'

type Props<Values> = {
  title: string
  submitLabel?: string
  formik: FormikContextType<Values>
  visible: boolean
  onClose: () => void
  secondaryAction?: ReactNode
  children: ReactNode
}

/** A sheet around a form, which asks before it drops unsaved edits. */
export function FormSheet<Values>({
  title,
  submitLabel = 'Save',
  formik,
  visible,
  onClose,
  secondaryAction,
  children,
}: Props<Values>) {
  const confirmDiscard = useConfirmDiscard()

  async function requestClose() {
    if (!formik.dirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={() => void requestClose()}
      footer={
        <>
          <Button
            label={submitLabel}
            disabled={formik.isSubmitting}
            onPress={formik.handleSubmit}
          />
          {secondaryAction}
        </>
      }
    >
      <FormikProvider value={formik}>{children}</FormikProvider>
    </BottomSheet>
  )
}
