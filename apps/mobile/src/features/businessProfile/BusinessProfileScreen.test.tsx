import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { TAKEN_SLUG } from '@test/fakeApi/handlers/business'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { suggestSlug } from './businessForm'
import { BusinessProfileScreen } from './BusinessProfileScreen'

test('a tax rate with three decimals is saved exactly', async () => {
  const { api, waitForSync } = await renderScreen(<BusinessProfileScreen />)
  fireEvent.changeText(await screen.findByLabelText('Tax rate'), '8.875')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await waitFor(() => expect(mockRouter.back).toHaveBeenCalled())
  await waitForSync()

  expect(api.list('businesses')).toMatchObject([{ tax_rate_bp: 887.5 }])
})

test('a taken page address is reported while typing', async () => {
  await renderScreen(<BusinessProfileScreen />)

  fireEvent.changeText(screen.getByLabelText('Page address'), TAKEN_SLUG)

  expect(await screen.findByText('That page address is taken. Try another.')).toBeOnTheScreen()
})

test('the suggested slug drops accents and punctuation', () => {
  expect(suggestSlug(' Zoë’s Glam & Co. ')).toBe('zoes-glam-co')
})
