import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { readSession, writeSession } from '@/session/sessionStorage'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { createTestDevice, TEST_USER } from '@test/testDevice'
import { pressButton } from '@test/userActions'

import { SignInScreen } from './SignInScreen'

async function submitCredentials({ email, password }: typeof TEST_USER) {
  fireEvent.changeText(screen.getByLabelText('Email'), email)
  fireEvent.changeText(screen.getByLabelText('Password'), password)
  await pressButton('Sign in')
}

test('the right password stores a session', async () => {
  const { adapters } = await renderScreen(<SignInScreen />, { isSignedIn: false })

  await submitCredentials(TEST_USER)

  await waitFor(async () => expect(await readSession(adapters.secureStorage)).not.toBeNull())
})

test('a wrong password shows its error', async () => {
  await renderScreen(<SignInScreen />, { isSignedIn: false })

  await submitCredentials({ ...TEST_USER, password: 'wrong' })

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen()
})

test('signing in offline shows its error', async () => {
  const { setOnline } = await renderScreen(<SignInScreen />, { isSignedIn: false })
  await setOnline(false)

  await submitCredentials(TEST_USER)

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen()
})

test('an unverified email offers to resend the link', async () => {
  const user = { email: 'new@example.com', password: 'long enough' }
  const { api } = await renderScreen(<SignInScreen />, { isSignedIn: false })
  api.accounts.addUser({ ...user, isVerified: false })
  await submitCredentials(user)

  fireEvent.press(await screen.findByRole('button', { name: 'Resend' }))

  await waitFor(() => expect(mockRouter.push).toHaveBeenCalled())
  expect(api.accounts.mailbox).toMatchObject([{ email: user.email }])
})

test('a magic link needs an email', async () => {
  await renderScreen(<SignInScreen />, { isSignedIn: false })

  await pressButton('Email me a sign-in link')

  expect(await screen.findByText('Enter your email')).toBeOnTheScreen()
})

test('an expired login is explained, with its email filled in', async () => {
  const device = await createTestDevice({ isSignedIn: false })
  const account = { id: 'account-id', email: TEST_USER.email }
  await writeSession(device.adapters.secureStorage, { account, tokens: null })

  await renderScreen(<SignInScreen />, { device, isSignedIn: false })

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email)
})
