import { fireEvent, screen } from '@testing-library/react-native'

import { makeClient } from '@test/factories'
import { makeDay } from '@test/productionFactories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { CheckInButton } from './CheckInButton'
import { ConflictProvider } from './conflicts/ConflictProvider'

test('wraps a checked-in production day without opening the check-out', async () => {
  const client = makeClient()
  const day = makeDay({ client, status: 'checked_in' })
  const { api, waitForSync } = await renderScreen(
    <ConflictProvider>
      <CheckInButton booking={day} />
    </ConflictProvider>,
    {
      seed: (api) => {
        api.insert('clients', client)
        api.insert('bookings', day)
      },
    },
  )

  fireEvent.press(await screen.findByRole('button', { name: 'Wrap' }))

  await waitForSync()
  expect(api.get('bookings', day.id).status).toBe('completed')
  expect(mockRouter.push).not.toHaveBeenCalled()
})
