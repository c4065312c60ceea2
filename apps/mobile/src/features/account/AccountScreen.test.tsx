import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useServiceEdits } from '@/api/services'
import { Button } from '@/components'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'
import { TEST_USER } from '@test/testDevice'

import { AccountScreen } from './AccountScreen'
import { ChangePasswordScreen } from './ChangePasswordScreen'
import { DeleteAccountScreen } from './DeleteAccountScreen'

function AddServiceButton() {
  const { createService } = useServiceEdits()
  const values = { name: 'Lashes', duration_min: 15, price_cents: 2000 }
  return <Button label="Add service" onPress={() => createService(values)} />
}

test('signing out warns about an unsent edit', async () => {
  const { setOnline } = await renderScreen(
    <>
      <AddServiceButton />
      <AccountScreen />
    </>,
  )
  await setOnline(false)
  await pressButton('Add service')

  await pressButton('Sign out')

  expect(await screen.findByText(/Not synced yet: 1 edit or upload/)).toBeOnTheScreen()
})

test('other devices are signed out after a confirmation', async () => {
  await renderScreen(<AccountScreen />, {
    seed: ({ accounts }) => accounts.users.forEach((user) => accounts.createLogin(user)),
  })
  await pressButton(/Signed in on 1 other device/)

  await pressButton('Sign them out')

  expect(await screen.findByText('Only this phone is signed in')).toBeOnTheScreen()
})

test('only the configured legal links are shown', async () => {
  const links = { privacy_url: 'https://brushbook.example/privacy', terms_url: null }

  await renderScreen(<AccountScreen />, {
    seed: (api) => api.setRoute('GET /auth/legal-links', () => links),
  })

  expect(await screen.findByText('Privacy policy')).toBeOnTheScreen()
  expect(screen.queryByText('Terms of use')).toBeNull()
})

test('a wrong current password shows its error', async () => {
  await renderScreen(<ChangePasswordScreen />)
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'wrong')
  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough')

  await pressButton('Change password')

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen()
})

test('an account without a password is mailed a link before deletion', async () => {
  const { api } = await renderScreen(<DeleteAccountScreen />, {
    seed: ({ accounts }) => accounts.users.forEach((user) => (user.password = null)),
  })

  await pressButton('Email me a link to continue')

  await screen.findByText('Check your mail')
  expect(api.accounts.mailbox).toMatchObject([{ email: TEST_USER.email }])
})

test('a mailed code deletes the account', async () => {
  const { api } = await renderScreen(<DeleteAccountScreen />, { params: { code: 'mailed-code' } })
  api.accounts.mailbox.push({ email: TEST_USER.email, code: 'mailed-code', isUsed: false })
  await pressButton('Delete my account')

  await pressButton('Delete everything')

  await waitFor(() => expect(api.accounts.users).toEqual([]))
})
