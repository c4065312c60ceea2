import { act, fireEvent, screen } from '@testing-library/react-native'

import type { Template } from '@/api/generated'
import { makeFormField, makeTemplate } from '@test/paperworkFactories'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { EditTemplateScreen } from './EditTemplateScreen'

async function renderEditor(template: Template) {
  const result = await renderScreen(<EditTemplateScreen />, {
    params: { id: template.id },
    seed: (api) => api.insert('templates', template),
  })
  await screen.findByLabelText('Title')
  return result
}

async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text))
}

test('inserts a merge field at the cursor', async () => {
  await renderEditor(makeTemplate({ body: 'Pay  today' }))
  const nativeEvent = { selection: { start: 4, end: 4 } }
  fireEvent(screen.getByLabelText('Terms'), 'selectionChange', { nativeEvent })

  await pressButton('Insert field')
  await pressButton('Total')

  expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Pay {total} today')
})

test('names an unknown merge field', async () => {
  await renderEditor(makeTemplate())

  await typeText('Terms', 'Dear {client_nmae}, {{total}}')

  expect(screen.getByText('{client_nmae} isn’t a merge field.')).toBeOnTheScreen()
})

test('saves a question that was added offline', async () => {
  const template = makeTemplate({ type: 'intake', body: '', fields: [makeFormField()] })
  const { api, setOnline, waitForSync } = await renderEditor(template)
  await setOnline(false)

  await pressButton('Add question')
  await typeText('Question', 'What is the occasion?')
  await pressButton('Done')
  await pressButton('Save')
  await setOnline(true)
  await waitForSync()

  expect(api.list('templates')).toMatchObject([
    { fields: [{ label: 'Any allergies?' }, { label: 'What is the occasion?' }] },
  ])
})
