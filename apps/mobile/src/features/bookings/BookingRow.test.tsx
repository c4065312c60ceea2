import { screen } from '@testing-library/react-native'

import { makeWedding } from '@test/bridalFactories'
import { makeClient } from '@test/factories'
import { renderScreen } from '@test/renderScreen'

import { BookingRow } from './BookingRow'

test.each(['allergies', 'unreviewed_allergies'])(
  'flags a party when only a member’s client profile has %s',
  async (fieldName) => {
    const memberClient = makeClient({ name: 'Tess Moreau', [fieldName]: 'Lanolin' })
    const wedding = makeWedding(makeClient({ name: 'Imani Cole' }), 1)
    const party_members = wedding.party_members.map((member, index) =>
      index === 1 ? { ...member, client_id: memberClient.id } : member,
    )

    await renderScreen(<BookingRow booking={{ ...wedding, party_members }} />, {
      seed: (api) => api.insert('clients', memberClient),
    })

    expect(await screen.findByText('Allergy')).toBeOnTheScreen()
  },
)
