import { makeClient } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { FREE_CLIENT_LIMIT } from '../useClientLimit'
import { EditClientScreen } from './EditClientScreen'
import { NewClientScreen } from './NewClientScreen'

const dana = makeClient({ name: 'Dana Reyes' })

async function renderEditor() {
  const rendered = await renderScreen(<EditClientScreen />, {
    params: { id: dana.id },
    seed: (api) => api.insert('clients', dana),
  })
  await screen.findByLabelText('Name')
  return rendered
}

async function saveClient() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await waitFor(() => expect(mockRouter.back).toHaveBeenCalled())
}

test('an edit made offline reaches the server after reconnecting', async () => {
  const { api, setOnline, waitForSync } = await renderEditor()
  await setOnline(false)
  fireEvent.changeText(screen.getByLabelText('Products used'), 'Primer\n\n Blush ')
  await saveClient()

  await setOnline(true)
  await waitForSync()

  expect(api.get('clients', dana.id).products_used).toEqual(['Primer', 'Blush'])
})

test('saving keeps a field that another device changed meanwhile', async () => {
  const { api, waitForSync } = await renderEditor()
  api.update('clients', dana.id, { allergies: 'Latex' })

  fireEvent.changeText(screen.getByLabelText('Private notes'), 'Arrives early')
  await saveClient()
  await waitForSync()

  expect(api.get('clients', dana.id).allergies).toBe('Latex')
})

test('an invalid email shows its error', async () => {
  await renderEditor()

  fireEvent.changeText(screen.getByLabelText('Email'), 'dana@')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen()
})

test('the limit screen replaces the form when the free plan is full', async () => {
  await renderScreen(<NewClientScreen />, {
    seed(api) {
      for (let count = 0; count < FREE_CLIENT_LIMIT; count++) api.insert('clients', makeClient())
    },
  })

  expect(await screen.findByText('Your client list is full')).toBeOnTheScreen()
})
