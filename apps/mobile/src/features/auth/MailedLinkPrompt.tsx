import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'

import { Alert, Button, Card, IconTile, Text, TextField } from '@/components'

import { ErrorAlert } from './ErrorAlert'
import { findLinkCode } from './mailedLinks'

type Props = {
  email: string
  /** Completes "Open it on this phone to …". */
  goal: string
  /** The route that the mailed link opens. */
  path: string
  resendState: { isPending: boolean; isSuccess: boolean; error: Error | null }
  onResend: () => void
}

/** Tells the artist that a link was mailed, and lets them paste it or ask for another. */
export function MailedLinkPrompt({ email, goal, path, resendState, onResend }: Props) {
  const [linkText, setLinkText] = useState('')

  function changeLinkText(text: string) {
    const code = findLinkCode(text, path)
    setLinkText(code ? '' : text)
    if (code) router.push(`/${path}?code=${code}`)
  }

  return (
    <>
      <View className="items-center gap-2 px-2 pb-3 pt-4">
        <IconTile round icon="mail-unread-outline" size={88} />
        <Text role="heading" variant="title1" className="mt-3 text-center">
          Check your mail
        </Text>
        <Text weight="semibold" className="text-center">
          {email}
        </Text>
        <Text color="textSecondary" className="text-center">
          We sent you a link. Open it on this phone within 15 minutes to {goal}.
        </Text>
      </View>
      <Card>
        <TextField
          label="Or paste the link here"
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={linkText}
          error={linkText ? 'Copy the whole link from the email, then paste it here.' : undefined}
          onChangeText={changeLinkText}
        />
      </Card>
      <Button
        variant="outline"
        icon="refresh"
        label="Send it again"
        loading={resendState.isPending}
        onPress={onResend}
      />
      {resendState.isSuccess && (
        <Alert tone="success" message="Sent. If it doesn’t arrive, look in your spam folder." />
      )}
      <ErrorAlert error={resendState.error} />
    </>
  )
}
