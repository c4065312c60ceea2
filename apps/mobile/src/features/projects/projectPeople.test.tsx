import { screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { Project } from '@/api/generated'
import { createId } from '@/offline/ids'
import { makeClient } from '@test/factories'
import { makeProduction } from '@test/productionFactories'
import { renderScreen } from '@test/renderScreen'
import { fillField, pressButton, pressButtons } from '@test/userActions'

import { EditProjectScreen } from './EditProjectScreen'
import { ProjectScreen } from './ProjectScreen'

const client = makeClient({ name: 'Northlight Pictures' })
const agency = makeClient({ name: 'Harbor Agency' })
const project = makeProduction(client.id)

function renderProject(element: ReactElement, overrides: Partial<Project> = {}) {
  return renderScreen(element, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('clients', agency)
      api.insert('projects', { ...project, ...overrides })
    },
  })
}

describe('payer', () => {
  test('is chosen in the project’s editor', async () => {
    const { api, waitForSync } = await renderProject(<EditProjectScreen projectId={project.id} />)

    await pressButtons(/^Who pays/, /Harbor Agency/, 'Save project')
    await waitForSync()

    expect(api.get('projects', project.id).payer_id).toBe(agency.id)
  })

  test('can be reset to the client', async () => {
    const { api, waitForSync } = await renderProject(<EditProjectScreen projectId={project.id} />, {
      payer_id: agency.id,
    })

    await pressButtons('Bill the client instead', 'Save project')
    await waitForSync()

    expect(api.get('projects', project.id).payer_id).toBeNull()
  })

  test('is saved with a production’s PO number', async () => {
    const { api, waitForSync } = await renderProject(<ProjectScreen projectId={project.id} />)
    await pressButtons(/PO number/, /^Who pays/, /Harbor Agency/)
    await fillField('PO number', 'HA-118')

    await pressButton('Save')
    await waitForSync()

    expect(api.get('projects', project.id)).toMatchObject({
      payer_id: agency.id,
      po_number: 'HA-118',
    })
  })
})

describe('crew contact', () => {
  const contact = {
    id: createId(),
    sort: 0,
    name: 'Sam Ito',
    role: 'Runner',
    phone: null,
    email: null,
  }

  function renderCrew(crew_contacts: Project['crew_contacts']) {
    return renderProject(<ProjectScreen projectId={project.id} />, { crew_contacts })
  }

  test('is added', async () => {
    const { api, waitForSync } = await renderCrew([])
    await pressButton('Add a crew contact')
    await fillField('Name', 'Sam Ito')

    await pressButton('Save')
    await waitForSync()

    expect(api.get('projects', project.id).crew_contacts).toMatchObject([{ name: 'Sam Ito' }])
  })

  test('is edited', async () => {
    const { api, waitForSync } = await renderCrew([contact])
    await pressButton(/Sam Ito/)
    await fillField('Role', '1st AD')

    await pressButton('Save')
    await waitForSync()

    expect(api.get('projects', project.id).crew_contacts).toEqual([{ ...contact, role: '1st AD' }])
  })

  test('is removed', async () => {
    const { api, waitForSync } = await renderCrew([contact])

    await pressButtons(/Sam Ito/, 'Remove')
    await waitForSync()

    expect(api.get('projects', project.id).crew_contacts).toEqual([])
  })

  test('comes back when its removal is undone', async () => {
    const { api, waitForSync } = await renderCrew([contact])
    await pressButtons(/Sam Ito/, 'Remove')
    await screen.findByText('Sam Ito removed')

    await pressButton('Undo')
    await waitForSync()

    expect(api.get('projects', project.id).crew_contacts).toEqual([contact])
  })
})
