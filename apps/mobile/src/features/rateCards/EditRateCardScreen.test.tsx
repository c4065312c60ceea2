import { renderScreen } from '@test/renderScreen'
import { screen } from '@testing-library/react-native'

import { createId } from '@/offline/ids'

import { EditRateCardScreen } from './EditRateCardScreen'

test('an unknown id shows that the rate card was deleted', async () => {
  await renderScreen(<EditRateCardScreen rateCardId={createId()} />)

  expect(await screen.findByText('This rate card was deleted')).toBeOnTheScreen()
})
