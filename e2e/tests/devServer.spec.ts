import { cancelBooking, getBooking, sendMagicLink, updateBusiness } from '@/api/generated'

import { createDemoArtist, expect, findLink, test, waitForMail } from '../harness'

test('the worker delivers a magic link to the dev mailbox', async ({ artist, visitor }) => {
  await sendMagicLink({ client: artist.client, body: { email: artist.email } })
  const link = findLink(await waitForMail(artist.email), 'code=')

  await visitor.goto(`/dev/mailbox?to=${artist.email}`)

  await expect(visitor.getByRole('link', { name: link })).toBeVisible()
})

test('a change to one copy of the demo leaves another unchanged', async ({ demoArtist }) => {
  const otherArtist = await createDemoArtist()

  await cancelBooking({
    client: otherArtist.client,
    path: { booking_id: otherArtist.getDemoId('bookings', 'wedding') },
  })

  const { data: wedding } = await getBooking({
    client: demoArtist.client,
    path: { booking_id: demoArtist.getDemoId('bookings', 'wedding') },
  })
  expect(wedding.status).toBe('confirmed')
})

test('the app receives socket events on the port of the API', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/sync')
  await expect(app.getByText('Everything is saved')).toBeVisible()
  const frames: string[] = []
  app.on('websocket', (socket) => {
    socket.on('framereceived', ({ payload }) => frames.push(String(payload)))
  })
  await app.reload()
  // "40" is Socket.IO's acknowledgement of the connection.
  await expect.poll(() => frames).toContainEqual(expect.stringMatching(/^40/))

  await updateBusiness({ client: artist.client, body: { tagline: 'Bridal makeup' } })

  await expect.poll(() => frames).toContainEqual(expect.stringContaining(artist.business.id))
})
