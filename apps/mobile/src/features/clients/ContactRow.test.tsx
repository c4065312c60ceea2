import { renderScreen } from '@test/renderScreen'
import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { ContactRow } from './ContactRow'

test.each([
  ['Call Nina', 'tel:+15185550191'],
  ['Message Nina', 'sms:+15185550191'],
  ['Email Nina', 'mailto:nina@example.com'],
])('%s opens %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderScreen(
    <ContactRow contact={{ name: 'Nina', phone: '+15185550191', email: 'nina@example.com' }} />,
  )

  fireEvent.press(await screen.findByRole('button', { name }))

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl)
})
