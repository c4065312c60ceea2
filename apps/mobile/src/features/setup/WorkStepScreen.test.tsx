import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Formik } from 'formik'

import { renderScreen } from '@test/renderScreen'

import { buildSetupDefaults } from './setupDefaults'
import { RegionsContext } from './useRegions'
import { WorkStepScreen } from './WorkStepScreen'

const REGIONS = {
  countries: [{ code: 'DE', name: 'Germany', currency: 'EUR' }],
  currencies: [{ code: 'EUR', name: 'Euro', exponent: 2 }],
  timezones: ['Europe/Berlin'],
}

async function renderFreelanceStep() {
  const defaults = buildSetupDefaults(REGIONS, { countryCode: 'DE', timeZone: 'Europe/Berlin' })
  const values = { ...defaults, name: 'Ada Lane', slug: 'ada-lane', work_types: ['freelance'] }
  return renderScreen(
    <RegionsContext value={REGIONS}>
      <Formik initialValues={values} onSubmit={jest.fn()}>
        <WorkStepScreen />
      </Formik>
    </RegionsContext>,
    { business: null },
  )
}

test('finishing saves the starter services that stay ticked', async () => {
  const { api } = await renderFreelanceStep()
  fireEvent.press(screen.getByRole('checkbox', { name: /Makeup lesson/ }))

  fireEvent.press(screen.getByRole('button', { name: 'Finish setup' }))

  await waitFor(() => expect(api.list('availability_windows')).toHaveLength(5))
  expect(api.list('services')).toMatchObject([{ name: 'Event makeup', price_cents: 9500 }])
})

test('skipping creates the business alone', async () => {
  const { api, waitForSync } = await renderFreelanceStep()

  fireEvent.press(screen.getByRole('button', { name: 'Skip services and hours' }))

  await waitFor(() => expect(api.list('businesses')).toHaveLength(1))
  await waitForSync()
  expect([...api.list('services'), ...api.list('availability_windows')]).toEqual([])
})
