import { fireEvent, screen } from '@testing-library/react-native'

import { buildPhoto } from '@/api/photos'
import { createId } from '@/offline/ids'
import { makeClient } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { ClientPhotos } from './ClientPhotos'

test('opens a photo taken of the client in another client’s party', async () => {
  const client = makeClient()
  const photo = {
    ...buildPhoto({ media_id: createId(), client_id: createId(), party_member_id: createId() }),
    member_client_id: client.id,
  }
  await renderScreen(<ClientPhotos client={client} />, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('photos', photo)
    },
  })

  fireEvent.press(await screen.findByLabelText(/Finished photo/))

  expect(mockRouter.push).toHaveBeenCalledWith({
    pathname: '/photos/[id]',
    params: { id: photo.id, clientId: client.id },
  })
})
