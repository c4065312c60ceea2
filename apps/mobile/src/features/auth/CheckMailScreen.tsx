import { Redirect, useLocalSearchParams } from 'expo-router'

import { Button, navigateBack, ScreenLayout } from '@/components'

import { MailedLinkPrompt } from './MailedLinkPrompt'
import { LINK_PURPOSES, useSendLink, type LinkPurpose } from './mailedLinks'

function isLinkPurpose(value: string | undefined): value is LinkPurpose {
  return value !== undefined && Object.hasOwn(LINK_PURPOSES, value)
}

export function CheckMailScreen() {
  const { email, purpose } = useLocalSearchParams<{ email?: string; purpose?: string }>()
  if (!email || !isLinkPurpose(purpose)) return <Redirect href="/sign-in" />
  return <CheckMail email={email} purpose={purpose} />
}

type Props = { email: string; purpose: LinkPurpose }

function CheckMail({ email, purpose }: Props) {
  const { goal, path } = LINK_PURPOSES[purpose]
  const link = useSendLink(purpose)

  return (
    <ScreenLayout navigation="back" navigationTitle="One more step">
      <MailedLinkPrompt
        email={email}
        goal={goal}
        path={path}
        resendState={link}
        onResend={() => link.mutate(email)}
      />
      <Button variant="ghost" label="Use a different email" onPress={navigateBack} />
    </ScreenLayout>
  )
}
