import { FormikProvider, useFormik } from 'formik'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { z } from 'zod'

import { useAdapters } from '@/adapters'
import { getErrorMessage } from '@/api/errorMessages'
import type { Delivery } from '@/api/generated'
import {
  Alert,
  BottomSheet,
  Button,
  createValidator,
  FormTextField,
  useConfirmDiscard,
  useToast,
} from '@/components'

const deliverySchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email address, or share the link')),
  message: z.string().max(2000, 'Use 2,000 characters or fewer'),
})

type Props<Result extends { public_url: string | null }> = {
  title: string
  message: string
  email: string | null
  /** Precedes a shared link unless the artist writes a message. */
  shareText: string
  request: { isPending: boolean; error: Error | null }
  send: (delivery: Delivery, callbacks: { onSuccess: (result: Result) => void }) => void
  onSent?: (result: Result) => void
  onClose: () => void
  /** Further options, under the message. */
  children?: ReactNode
}

/** Sends a record's link by email, through the share sheet or to the clipboard. */
export function DeliverySheet<Result extends { public_url: string | null }>(props: Props<Result>) {
  const { title, message, email, shareText, request, send, onSent, onClose, children } = props
  const { sharing, clipboard } = useAdapters()
  const showToast = useToast()
  const confirmDiscard = useConfirmDiscard()
  const formik = useFormik({
    initialValues: { email: email ?? '', message: '' },
    validate: createValidator(deliverySchema),
    onSubmit: (values) =>
      deliverLink({ ...deliverySchema.parse(values), channel: 'email' }, () =>
        showToast({ message: `Sent to ${values.email.trim()}` }),
      ),
  })

  function deliverLink(delivery: Delivery, handleUrl: (url: string) => unknown) {
    send(delivery, {
      onSuccess(result) {
        onClose()
        onSent?.(result)
        if (result.public_url) handleUrl(result.public_url)
      },
    })
  }

  function shareLink(url: string) {
    return sharing.shareText({ message: `${formik.values.message.trim() || shareText} ${url}` })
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
      title={title}
      message={message}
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
              onPress={() => deliverLink({ channel: 'link' }, shareLink)}
            />
            <Button
              {...linkButtonProps}
              icon="copy-outline"
              label="Copy link"
              onPress={() => deliverLink({ channel: 'link' }, copyLink)}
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
      </FormikProvider>
      {children}
    </BottomSheet>
  )
}
