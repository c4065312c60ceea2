import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { getFeed, renewFeed } from '@test/fakeApi/handlers/calendarFeed'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { CalendarFeedScreen } from './CalendarFeedScreen'

const renderActiveFeed = () => renderScreen(<CalendarFeedScreen />, { seed: renewFeed })

test('creates an address', async () => {
  await renderScreen(<CalendarFeedScreen />)

  await pressButton('Create my address')

  expect(await screen.findByText(/\/feeds\/.+\.ics$/)).toBeOnTheScreen()
})

test('subscribes through the webcal scheme', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderActiveFeed()

  await pressButton('Subscribe on this phone')

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^webcal:\/\/brushbook.example\/feeds\//),
  )
})

test('hands the webcal address to Google Calendar', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderActiveFeed()

  await pressButton('Add to Google Calendar')

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining('?cid=webcal%3A%2F%2F'))
})

test('says what to do when no app opens the webcal address', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for the scheme'))
  await renderActiveFeed()

  await pressButton('Subscribe on this phone')

  expect(await screen.findByText(/No app could open it/)).toBeOnTheScreen()
})

test('copies the address', async () => {
  const { api, adapters } = await renderActiveFeed()

  await pressButton('Copy address')

  await screen.findByText('Address copied')
  expect(adapters.clipboard.copyText).toHaveBeenCalledWith(getFeed(api).url)
})

test('replaces the address after a confirmation', async () => {
  const { api } = await renderActiveFeed()
  const previousUrl = getFeed(api).url

  await pressButton(/Get a new address/)
  await pressButton('Replace address')

  await screen.findByText('Your new address is ready')
  expect(getFeed(api).url).not.toBe(previousUrl)
})

test('turns the feed off after a confirmation', async () => {
  await renderActiveFeed()

  await pressButton('Turn off the feed')
  await pressButton('Turn off')

  expect(await screen.findByRole('button', { name: 'Create my address' })).toBeOnTheScreen()
})
