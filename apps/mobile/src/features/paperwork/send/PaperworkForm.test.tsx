import { fireEvent, screen } from '@testing-library/react-native'
import { useState } from 'react'

import type { Template } from '@/api/generated'
import { Button } from '@/components'
import { makeBooking } from '@test/factories'
import { makeTemplate } from '@test/paperworkFactories'
import { renderScreen } from '@test/renderScreen'

import { PaperworkForm } from './PaperworkForm'

const booking = makeBooking()

function FormWithTemplateButton() {
  const [templates, setTemplates] = useState<Template[]>([])
  const addTemplate = () => setTemplates([makeTemplate({ type: 'intake', title: 'Skin intake' })])

  return (
    <>
      <PaperworkForm sources={{ booking, documents: [], sentDocuments: [], templates }} />
      <Button label="Add template" onPress={addTemplate} />
    </>
  )
}

test('chooses a template that is created while the form is open', async () => {
  await renderScreen(<FormWithTemplateButton />)

  fireEvent.press(screen.getByRole('button', { name: 'Add template' }))

  expect(await screen.findByRole('button', { name: 'Intake form, Skin intake' })).toBeOnTheScreen()
})
