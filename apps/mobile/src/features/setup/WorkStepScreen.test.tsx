import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Formik } from 'formik'

import type { WorkType } from '@/features/businessProfile/WorkTypesField'
import { renderScreen } from '@test/renderScreen'

import { buildSetupDefaults } from './setupDefaults'
import { RegionsContext } from './useRegions'
import { WorkStepScreen } from './WorkStepScreen'

const REGIONS = {
  countries: [{ code: 'DE', name: 'Germany', currency: 'EUR' }],
  currencies: [{ code: 'EUR', name: 'Euro', exponent: 2 }],
  timezones: ['Europe/Berlin'],
}

async function renderWorkStep(workType: WorkType) {
  const defaults = buildSetupDefaults(REGIONS, { countryCode: 'DE', timeZone: 'Europe/Berlin' })
  const values = { ...defaults, name: 'Ada Lane', slug: 'ada-lane', work_types: [workType] }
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
  const { api } = await renderWorkStep('freelance')
  fireEvent.press(screen.getByRole('checkbox', { name: /Makeup lesson/ }))

  fireEvent.press(screen.getByRole('button', { name: 'Finish setup' }))

  await waitFor(() => expect(api.list('availability_windows')).toHaveLength(5))
  expect(api.list('services')).toMatchObject([{ name: 'Event makeup', price_cents: 9500 }])
})

test('skipping creates the business alone', async () => {
  const { api, waitForSync } = await renderWorkStep('freelance')

  fireEvent.press(screen.getByRole('button', { name: 'Skip services and hours' }))

  await waitFor(() => expect(api.list('businesses')).toHaveLength(1))
  await waitForSync()
  expect([...api.list('services'), ...api.list('availability_windows')]).toEqual([])
})

async function finishSetup(workType: WorkType) {
  const { api, waitForSync } = await renderWorkStep(workType)
  fireEvent.press(screen.getByRole('button', { name: 'Finish setup' }))
  await waitFor(() => expect(api.list('services')).not.toEqual([]))
  await waitForSync()
  return api
}

test('mobile starters are offered at the client’s address only', async () => {
  const api = await finishSetup('mobile')

  expect(api.list('services').map(({ offered_at }) => offered_at)).toEqual(['mobile', 'mobile'])
})

test('the prosthetic starter requires a patch test', async () => {
  const api = await finishSetup('special_effects')

  expect(api.list('services').at(-1)).toMatchObject({
    name: 'Prosthetic application',
    patch_test_lead_h: 48,
  })
})

test('bridal starters become the services that price a wedding inquiry', async () => {
  const api = await finishSetup('bridal')

  const findId = (name: string) => api.list('services').find((service) => service.name === name)?.id
  expect(api.list('bridal_settings')).toMatchObject([
    { bride_service_id: findId('Bridal makeup'), party_service_id: findId('Bridal party makeup') },
  ])
})
