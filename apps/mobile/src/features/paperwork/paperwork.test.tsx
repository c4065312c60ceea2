import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { makeBooking, makeClient, makeInstant } from '@test/factories'
import { makeReadinessItem, makeSentDocument, makeTemplate } from '@test/paperworkFactories'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { SentDocumentScreen } from './detail/SentDocumentScreen'
import { MissingPaperworkSection } from './readiness/MissingPaperworkSection'
import { SendTemplateScreen } from './send/SendTemplateScreen'

const client = makeClient({ email: 'dana@example.com' })

function renderSendScreen(body: string) {
  return renderScreen(<SendTemplateScreen />, {
    params: { type: 'contract', client_id: client.id },
    seed: (api) => {
      api.insert('clients', client)
      api.insert('templates', makeTemplate({ body }))
    },
  })
}

test('mails a contract to the client', async () => {
  const { api } = await renderSendScreen('For {client_name}')

  await pressButton('Continue to send')
  await pressButton('Send email')

  await waitFor(() =>
    expect(api.list('sent_documents')).toMatchObject([{ sent_to: 'dana@example.com' }]),
  )
})

test('a merge field without a value blocks sending', async () => {
  await renderSendScreen('On {event_date}')

  expect(await screen.findByText('No value for event date.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Continue to send' })).toBeDisabled()
})

test('a review applies only the ticked answers', async () => {
  const form = makeSentDocument({
    type: 'intake',
    status: 'submitted',
    allergy_answer: 'Latex',
    answer_rows: [
      {
        field_id: 'a',
        label: 'Allergies',
        type: 'text',
        profile_field: 'allergies',
        text: 'Latex',
      },
      { field_id: 'b', label: 'Skin', type: 'text', profile_field: 'skin_type', text: 'Dry' },
    ],
  })
  const { api, waitForSync } = await renderScreen(<SentDocumentScreen />, {
    params: { id: form.id },
    seed: (api) => api.insert('sent_documents', form),
  })

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Update skin type' }))
  await pressButton('Apply to profile')
  await waitForSync()

  expect(api.list('sent_documents')).toMatchObject([{ applied_fields: ['a'] }])
})

test('Home flags missing paperwork up to 14 days ahead', async () => {
  await renderScreen(<MissingPaperworkSection />, {
    seed: (api) => {
      for (const dayOffset of [14, 15]) {
        const booking = makeBooking({
          client: makeClient({ name: `Day ${dayOffset}` }),
          start_at: makeInstant('10:00', dayOffset),
        })
        api.insert('bookings', booking)
        api.insert('readiness', { id: booking.id, items: [makeReadinessItem()], link: null })
      }
    },
  })

  expect(await screen.findByText('Day 14')).toBeOnTheScreen()
  expect(screen.queryByText('Day 15')).toBeNull()
})
