import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import {
  createClient,
  createRateCard,
  listBookings,
  listDocuments,
  listLooks,
  type Rates,
} from '@/api/generated'

import {
  createEmail,
  expect,
  expectAccessible,
  fillField,
  getButton,
  getLocalDate,
  getLocalInstant,
  goOffline,
  goOnline,
  pickDate,
  pressButtons,
  test,
} from '../harness'
import { choosePortraits } from '../harness/portraits'

const DAY_OFFSETS = [5, 6, 7]
const RATES: Rates = {
  day_rate_cents: 90000,
  half_day_rate_cents: 50000,
  prep_day_rate_cents: 40000,
  travel_day_rate_cents: 40000,
  day_min: 960,
  half_day_min: 300,
  overtime_tiers: [{ after_min: 0, rate_percent: 150 }],
  overtime_step_min: 30,
  meal_break_min: 0,
  kit_fee_cents: 7500,
  agency_rate_bp: 0,
  cancellation_fee_percent: 50,
  cancellation_notice_h: 48,
}

async function openDay(app: Page, index: number) {
  await app
    .getByRole('button', { name: /Shoot day/ })
    .nth(index)
    .click()
}

async function addPerformer(app: Page) {
  await pressButtons(app, 'Add person')
  await fillField(app, 'Name', 'Jonah Reed')
  await pressButtons(app, 'Save person')
}

async function takeFrontPhoto(app: Page) {
  await pressButtons(app, /Marlow, cheek wound/, 'Add photo')
  await choosePortraits(app, getButton(app, 'Take a photo'), 'plum')
  await getButton(app, /^Front photo/).waitFor()
}

test('a three-day wound effect, from first hold to paid', async ({ artist, openApp }) => {
  test.slow()
  const { client } = artist
  const body = { name: 'Northlight Pictures', email: createEmail(), is_company: true }
  const company = (await createClient({ client, body })).data
  await createRateCard({ client, body: { name: 'Effects', rates: RATES } })
  const app = await openApp(artist, `/productions/new?client_id=${company.id}`)

  await test.step('hold three days', async () => {
    await fillField(app, 'Job', 'Low Tide')
    for (const dayOffset of DAY_OFFSETS) await pickDate(app, getLocalDate(dayOffset))
    await pressButtons(app, 'Hold 3 days')
    await openDay(app, 0)
    await addPerformer(app)
  })

  await test.step('work the calls back from 08:00, with a turnaround warning', async () => {
    await pressButtons(app, /Plan the timings/)
    await fillField(app, 'Application', '180')
    await app.getByRole('switch', { name: /Use on the later days/ }).click()
    await expect(app.getByText(/8 h 25 min before your next call/)).toBeVisible()
    await expectAccessible(app)
    await pressButtons(app, 'Save plan')
    await expect
      .poll(async () =>
        (await listBookings({ client })).data.items.map((day) => Date.parse(day.start_at)),
      )
      .toEqual(DAY_OFFSETS.map((dayOffset) => Date.parse(getLocalInstant(dayOffset, '04:10'))))
  })

  await test.step('confirm despite the missing patch test, then record it', async () => {
    await pressButtons(app, 'Confirm day', /Patch test.*Missing/, /^Record a patch test/)
    await fillField(app, 'Product', 'Silicone adhesive')
    await app.getByRole('tab', { name: 'Passed' }).click()
    await pressButtons(app, /^Save$/, /^Back$/)
    await expect(getButton(app, /Patch test.*Passed/)).toBeVisible()
  })

  await test.step('record the reference look on day one', async () => {
    await pressButtons(app, 'Check in', /Record the look/)
    await fillField(app, 'Name of the look', 'cheek wound')
    await fillField(app, 'Character', 'Marlow')
    await fillField(app, 'Scenes', '31, 32')
    await pressButtons(app, 'Save look')
    await takeFrontPhoto(app)
    await pressButtons(app, /^Back$/, /^Wrap$/, /^Back$/)
  })

  await test.step('repeat it on day two, and compare offline', async () => {
    await openDay(app, 1)
    await addPerformer(app)
    await pressButtons(app, 'Confirm day', 'Check in')
    await goOffline(app)
    await pressButtons(app, 'Copy this look')
    await takeFrontPhoto(app)
    await pressButtons(app, 'Compare with the reference')
    // During its cross-fade, an image is two elements.
    await expect(app.getByRole('img', { name: 'Reference photo' }).last()).toBeVisible()
    await expect(app.getByRole('img', { name: 'This day photo' }).last()).toBeVisible()
    await goOnline(app)
    await pressButtons(app, /^Back$/, /^Edit$/)
    await fillField(app, 'Scenes', '40-43')
    await pressButtons(app, 'Save look', /^Back$/, /^Wrap$/, /^Back$/)
  })

  await test.step('repeat it on day three', async () => {
    await openDay(app, 2)
    await addPerformer(app)
    await pressButtons(app, 'Confirm day', 'Check in', 'Copy this look', /^Wrap$/, /^Back$/)
  })

  await test.step('find a scene and export the continuity book', async () => {
    await pressButtons(app, /^Continuity/)
    await app.getByRole('searchbox').fill('32')
    await expect(app.getByRole('button', { name: /Marlow, cheek wound/ })).toHaveCount(1)
    const downloadEvent = app.waitForEvent('download')
    await pressButtons(app, 'Export continuity book')
    expect(await readFile(await (await downloadEvent).path(), 'latin1')).toMatch(/^%PDF/)
    await pressButtons(app, /^Back$/)
  })

  await pressButtons(app, 'Invoice or quote', 'Create invoice', 'Record payment', 'Save payment')

  await expect
    .poll(async () => (await listDocuments({ client })).data.items)
    .toMatchObject([{ status: 'paid', totals_cents: { total: 292500 } }])
  expect((await listLooks({ client })).data.items).toHaveLength(3)
})
