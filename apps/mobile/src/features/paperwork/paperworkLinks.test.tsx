import { screen } from '@testing-library/react-native'

import type { PaperworkLink, SentDocument } from '@/api/generated'
import { makeBooking, makeClient } from '@test/factories'
import { makePaperworkLink, makeSentDocument } from '@test/paperworkFactories'
import { renderScreen } from '@test/renderScreen'
import { pressButtons } from '@test/userActions'

import { SentDocumentScreen } from './detail/SentDocumentScreen'
import { ReadinessSection } from './readiness/ReadinessSection'

const client = makeClient({ email: 'dana@example.com' })
const expectedDelivery = { sent_to: 'dana@example.com', public_url: expect.any(String) }

describe('a sent contract', () => {
  function renderContract(values: Partial<SentDocument>) {
    const contract = makeSentDocument({ client_id: client.id, ...values })
    return renderScreen(<SentDocumentScreen />, {
      params: { id: contract.id },
      seed: (api) => [api.insert('clients', client), api.insert('sent_documents', contract)],
    })
  }

  test('shows that its link was revoked', async () => {
    await renderContract({})

    await pressButtons('More actions', /Revoke link/)

    expect(await screen.findByText(/Your client can’t open this now/)).toBeOnTheScreen()
  })

  test('is mailed again with a new link', async () => {
    const { api, waitForSync } = await renderContract({ public_url: null })
    await screen.findByText('Send a new link')
    await waitForSync()

    await pressButtons('Send a new link', 'Send email')

    await screen.findByText('Sent to dana@example.com')
    expect(api.list('sent_documents')).toMatchObject([expectedDelivery])
  })
})

describe('a booking’s paperwork link', () => {
  const booking = makeBooking({ client })

  function renderLink(values: Partial<PaperworkLink>) {
    const link = makePaperworkLink({ booking_id: booking.id, ...values })
    return renderScreen(<ReadinessSection booking={booking} />, {
      seed: (api) => api.insert('paperwork_links', link),
    })
  }

  test('shows that it was revoked', async () => {
    await renderLink({})

    await pressButtons(/Paperwork link/, /Revoke link/)

    expect(await screen.findByText('Revoked')).toBeOnTheScreen()
  })

  test('is mailed again with a new address', async () => {
    const { api } = await renderLink({ public_url: null })

    await pressButtons(/Paperwork link/, 'Send a new link', 'Send email')

    await screen.findByText('Sent to dana@example.com')
    expect(api.list('paperwork_links')).toMatchObject([expectedDelivery])
  })
})
