import { FormikProvider, useFormik } from 'formik'
import { View } from 'react-native'
import { z } from 'zod'

import { useAdapters } from '@/adapters'
import { useBusiness } from '@/api/business'
import { useClientQuery } from '@/api/clients'
import { useSendDocument } from '@/api/documents'
import { getErrorMessage } from '@/api/errorMessages'
import type { Document, DocumentSend } from '@/api/generated'
import {
  Alert,
  BottomSheet,
  Button,
  createValidator,
  FormSwitch,
  FormTextField,
  useConfirmDiscard,
  useToast,
} from '@/components'

import { notesSchema } from '../editor/documentFormValues'

const sendSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email address, or share the link')),
  message: notesSchema,
  attach_pdf: z.boolean(),
})

type Props = { document: Document; onClose: () => void }

export function SendSheet({ document, onClose }: Props) {
  const { sharing, clipboard } = useAdapters()
  const business = useBusiness()
  const client = useClientQuery(document.client_id).data
  const showToast = useToast()
  const confirmDiscard = useConfirmDiscard()
  const request = useSendDocument(document.id)
  const formik = useFormik({
    initialValues: {
      email: client?.billing_email ?? document.client.email ?? '',
      message: '',
      attach_pdf: Boolean(client?.is_company || document.po_number || document.bill_to_name),
    },
    validate: createValidator(sendSchema),
    onSubmit: (values) =>
      send({ ...sendSchema.parse(values), channel: 'email' }, () =>
        showToast({ message: `Sent to ${values.email.trim()}` }),
      ),
  })

  function send(body: DocumentSend, onSent: (url: string) => unknown) {
    request.mutate(body, {
      onSuccess: ({ public_url }) => {
        onClose()
        if (public_url) onSent(public_url)
      },
    })
  }

  function shareLink(url: string) {
    const text = formik.values.message.trim() || `Your ${document.type} from ${business.name}:`
    return sharing.shareText({ message: `${text} ${url}` })
  }

  async function copyLink(url: string) {
    await clipboard.copyText(url)
    showToast({ message: 'Link copied' })
  }

  async function requestClose() {
    if (formik.values.message === '' || (await confirmDiscard())) onClose()
  }

  const linkButtonProps = {
    variant: 'outline',
    size: 'small',
    className: 'flex-1',
    disabled: request.isPending,
  } as const

  return (
    <BottomSheet
      visible
      onClose={() => void requestClose()}
      title={`Send ${document.type}`}
      message={`They get a page where they can ${document.type === 'quote' ? 'accept it' : 'see how to pay'} and download the PDF.`}
      footer={
        <>
          {request.error && <Alert message={getErrorMessage(request.error)} />}
          <Button
            label="Send email"
            icon="mail-outline"
            loading={request.isPending}
            onPress={() => void formik.submitForm()}
          />
          <View className="flex-row gap-2">
            <Button
              {...linkButtonProps}
              icon="share-outline"
              label="Share link"
              onPress={() => send({ channel: 'link' }, shareLink)}
            />
            <Button
              {...linkButtonProps}
              icon="copy-outline"
              label="Copy link"
              onPress={() => send({ channel: 'link' }, copyLink)}
            />
          </View>
        </>
      }
    >
      <FormikProvider value={formik}>
        <FormTextField
          name="email"
          label="To"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField name="message" label="Message" placeholder="Optional" multiline />
        <FormSwitch name="attach_pdf" label="Attach the PDF" />
      </FormikProvider>
    </BottomSheet>
  )
}
