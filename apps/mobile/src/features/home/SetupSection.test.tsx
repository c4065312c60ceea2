import { fireEvent, screen } from '@testing-library/react-native'

import type { Business, Service } from '@/api/generated'
import { makeBusiness, makeService } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { SetupSection } from './SetupSection'

function renderChecklist(work_types: Business['work_types'], offered_at: Service['offered_at']) {
  return renderScreen(<SetupSection />, {
    business: makeBusiness({ work_types }),
    seed: (api) => api.insert('services', makeService({ offered_at })),
  })
}

test.each([
  ['freelance', 'Add your studio address', '/business-profile'],
  ['mobile', 'Add your travel zones', '/travel-zones'],
  ['editorial', 'Set your day rates', '/rate-cards/new'],
  ['bridal', 'Tell clients how to pay', '/invoice-settings'],
] as const)('a %s artist gets the step “%s”', async (workType, label, expectedPath) => {
  await renderChecklist([workType], 'both')

  fireEvent.press(await screen.findByText(label))

  expect(mockRouter.push).toHaveBeenCalledWith(expectedPath)
})

test('an artist who only travels is not asked for a studio address', async () => {
  await renderChecklist(['mobile'], 'mobile')

  await screen.findByText('Add your travel zones')

  expect(screen.queryByText('Add your studio address')).not.toBeOnTheScreen()
})
