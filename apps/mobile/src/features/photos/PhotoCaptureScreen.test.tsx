import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Camera } from '@/adapters/camera'
import { useSignOut } from '@/session/useSignOut'
import { makeBooking, makeClient } from '@test/factories'
import { createFakeCamera } from '@test/fakeFiles'
import { renderDataHook, renderScreen } from '@test/renderScreen'

import { MediaSync } from './MediaSync'
import { PhotoCaptureScreen } from './PhotoCaptureScreen'

const PHOTO_FILE = { uri: 'cache://photo' }
const client = makeClient()
const booking = makeBooking({ client, status: 'checked_in' })

function renderCapture(cameraOverrides: Partial<Camera>) {
  return renderScreen(<PhotoCaptureScreen />, {
    params: { bookingId: booking.id, stage: 'check_in' },
    adapters: { camera: { ...createFakeCamera(), ...cameraOverrides } },
    seed: (api) => [api.insert('clients', client), api.insert('bookings', booking)],
  })
}

test('the camera opens by itself and its photo is saved to the stage', async () => {
  const { api } = await renderCapture({ takePhoto: async () => [PHOTO_FILE] })

  await screen.findByText('Take another')

  await waitFor(() =>
    expect(api.list('photos')).toMatchObject([{ client_id: client.id, stage: 'check_in' }]),
  )
})

test('a refused camera offers the settings', async () => {
  const { adapters } = await renderCapture({ takePhoto: async () => 'denied' })

  fireEvent.press(await screen.findByTestId('confirmation-confirm'))

  await waitFor(() => expect(adapters.camera.openSettings).toHaveBeenCalled())
})

test('a refused camera still allows the library', async () => {
  await renderCapture({ takePhoto: async () => 'denied', pickPhotos: async () => [PHOTO_FILE] })
  fireEvent.press(await screen.findByText('Not now'))

  fireEvent.press(await screen.findByText('Choose from library'))

  expect(await screen.findByLabelText(/Check-in photo 1/)).toBeOnTheScreen()
})

test('a refused library leaves only the camera', async () => {
  await renderCapture({ pickPhotos: async () => 'denied' })

  fireEvent.press(await screen.findByText('Choose from library'))
  fireEvent.press(await screen.findByText('Not now'))

  expect(await screen.findByText('Take a photo')).toBeOnTheScreen()
  expect(screen.queryByText('Choose from library')).toBeNull()
})

test('a photo is recovered after the app was ended mid-capture', async () => {
  const takePhoto = jest.fn(() => new Promise<never>(() => undefined))
  const device = await renderCapture({ takePhoto, recoverPhotos: async () => [PHOTO_FILE] })
  await waitFor(() => expect(takePhoto).toHaveBeenCalled())
  screen.unmount()

  await renderScreen(<MediaSync />, { device })

  await waitFor(() => expect(device.api.list('media')).toHaveLength(1))
  expect(device.api.list('photos')).toMatchObject([{ booking_id: booking.id, stage: 'check_in' }])
})

test('a waiting upload counts in the sign-out warning', async () => {
  const { result, getAccountData } = await renderDataHook(useSignOut)

  await act(() => getAccountData().uploadQueue.add(PHOTO_FILE, 'Photo'))

  expect(result.current.unsentCount).toBe(1)
})
