import { fireEvent, screen } from '@testing-library/react-native'

import { ConflictProvider } from '@/features/bookings/conflicts/ConflictProvider'
import { makeClient } from '@test/factories'
import { makeDay, makeProduction } from '@test/productionFactories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { DayFooter } from './DayFooter'

test('a wrapped day without rates leads to the rates of its production', async () => {
  const client = makeClient()
  const project = makeProduction(client.id, { rates: null })
  const day = makeDay({ client, project_id: project.id, status: 'completed', items: [] })
  await renderScreen(
    <ConflictProvider>
      <DayFooter booking={day} project={project} />
    </ConflictProvider>,
  )

  fireEvent.press(await screen.findByRole('button', { name: 'Set rates to invoice' }))

  expect(mockRouter.push).toHaveBeenCalledWith(`/projects/${project.id}/rates`)
})
