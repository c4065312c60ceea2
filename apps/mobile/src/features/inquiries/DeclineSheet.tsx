import { useFormik } from 'formik'
import { z } from 'zod'

import { useBusiness } from '@/api/business'
import { getErrorMessage } from '@/api/errorMessages'
import type { Inquiry } from '@/api/generated'
import { useDeclineInquiry } from '@/api/inquiries'
import {
  Alert,
  createValidator,
  FormSheet,
  FormTextField,
  navigateBack,
  useToast,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { writeDeclineMessage } from './inquiryText'

const declineSchema = z.object({
  message: z.string().trim().min(1, 'Write a message').max(2000, 'Use 2,000 characters or fewer'),
})

type Props = { inquiry: Inquiry; visible: boolean; onClose: () => void }

export function DeclineSheet({ inquiry, visible, onClose }: Props) {
  const business = useBusiness()
  const format = useFormatters()
  const showToast = useToast()
  const decline = useDeclineInquiry(inquiry.id)
  const signature = business.artist_name || business.name

  const formik = useFormik({
    initialValues: {
      message: writeDeclineMessage(
        inquiry.name,
        format.formatDate(inquiry.date, 'full'),
        signature,
      ),
    },
    validate: createValidator(declineSchema),
    // A failure shows through `decline.error`.
    onSubmit: ({ message }) => decline.mutateAsync(message.trim()).then(leaveInquiry, () => {}),
  })

  function leaveInquiry() {
    onClose()
    navigateBack()
    showToast({ message: `Declined. ${inquiry.name} gets your email.` })
  }

  return (
    <FormSheet
      title="Decline by email"
      submitLabel="Send and decline"
      formik={formik}
      visible={visible}
      onClose={onClose}
    >
      <FormTextField name="message" label={`To ${inquiry.email}`} multiline numberOfLines={8} />
      {decline.error && <Alert message={getErrorMessage(decline.error)} />}
    </FormSheet>
  )
}
