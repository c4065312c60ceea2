import { screen, userEvent } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import { buildExpense } from '@/api/expenses'
import type { Booking, Document, Expense } from '@/api/generated'
import { ConflictProvider } from '@/features/bookings/conflicts/ConflictProvider'
import { BookingDetailScreen } from '@/features/bookings/detail/BookingDetailScreen'
import { NewBookingScreen } from '@/features/bookings/editor/NewBookingScreen'
import { NewDocumentScreen } from '@/features/documents/editor/NewDocumentScreen'
import { BillProjectExpensesScreen } from '@/features/expenses/BillProjectExpensesScreen'
import { HomeHoldsSection } from '@/features/holds/HomeHoldsSection'
import { ProjectScreen } from '@/features/projects/ProjectScreen'
import { RateCardForm } from '@/features/rateCards/RateCardForm'
import { addMinutesToInstant, toWallClock } from '@/formatting/time'
import { makeDocument } from '@test/documentFactories'
import { makeBooking, makeClient, makeInstant, TEST_TIME_ZONE } from '@test/factories'
import { makeDay, makeHold, makeProduction } from '@test/productionFactories'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { pressButtons } from '@test/userActions'

import { PlanDaysScreen } from './planning/PlanDaysScreen'

const client = makeClient({ name: 'Northlight Pictures' })
const project = makeProduction(client.id, { po_number: 'NL-20417', net_days: 30 })
const inProject = { client, project_id: project.id }

type Records = { bookings?: Booking[]; documents?: Document[]; expenses?: Expense[] }

function renderProduction(element: ReactElement, records: Records) {
  return renderScreen(<ConflictProvider>{element}</ConflictProvider>, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('projects', project)
      records.bookings?.forEach((booking) => api.insert('bookings', booking))
      records.documents?.forEach((document) => api.insert('documents', document))
      records.expenses?.forEach((expense) => api.insert('expenses', expense))
    },
  })
}

function makeWrappedDay(dayOffset: number, wrapTime: string): Booking {
  return makeDay({
    ...inProject,
    status: 'completed',
    start_at: makeInstant('07:00', dayOffset),
    end_at: makeInstant('17:00', dayOffset),
    checked_in_at: '2027-03-10T07:00:00-05:00',
    checked_out_at: `2027-03-10T${wrapTime}:00-05:00`,
  })
}

function makeExpense(values: Partial<Expense>): Expense {
  const required = { date: '2027-03-10', distance_unit: 'mi', unit_cost_cents: 3200 } as const
  return buildExpense({ ...required, is_billable: true, ...values })
}

describe('invoicing', () => {
  test('a day from 07:00 to 20:10 with 32.00 of parking is invoiced at 1,618.00', async () => {
    const day = makeWrappedDay(-1, '20:10')
    const expenses = [makeExpense({ booking_id: day.id, kind: 'parking' })]
    const { api, waitForSync } = await renderProduction(
      <BookingDetailScreen bookingId={day.id} />,
      {
        bookings: [day],
        expenses,
      },
    )

    await pressButtons('Invoice days', 'Create invoice')
    await waitForSync()

    expect(api.list('documents')).toMatchObject([
      { po_number: 'NL-20417', net_days: 30, totals_cents: { total: 161800 } },
    ])
  })

  test('a day that is on an invoice is left off the next one', async () => {
    const [invoicedDay, openDay] = [makeWrappedDay(-2, '17:00'), makeWrappedDay(-1, '17:00')]
    const source = { source_type: 'booking', source_id: invoicedDay.id } as const
    const invoice = makeDocument(client, {
      booking_ids: [invoicedDay.id],
      line_items: [{ description: 'Day rate', unit_cents: 80000, ...source }],
    })
    const { api, waitForSync } = await renderProduction(<ProjectScreen projectId={project.id} />, {
      bookings: [invoicedDay, openDay],
      documents: [invoice],
    })

    await pressButtons('Invoice or quote', 'Create invoice')
    await waitForSync()

    const draft = api.list('documents').find(({ id }) => id !== invoice.id)
    expect(draft?.booking_ids).toEqual([openDay.id])
  })

  test('a late cancellation is invoiced as its fee', async () => {
    const cancellation = { status: 'cancelled', previous_status: 'confirmed' } as const
    const day = makeDay({ ...inProject, ...cancellation, cancelled_at: makeInstant('00:00') })
    const { api, waitForSync } = await renderProduction(
      <BookingDetailScreen bookingId={day.id} />,
      {
        bookings: [day],
      },
    )

    await pressButtons('Invoice days', 'Create invoice')
    await waitForSync()

    expect(api.list('documents')[0]?.line_items).toMatchObject([
      { unit_cents: 40000, source_type: 'cancellation_fee' },
    ])
  })

  test('a quote for held days includes materials with their markup', async () => {
    const materials = { project_id: project.id, kind: 'prosthetic', markup_percent: 25 } as const
    const { api, waitForSync } = await renderProduction(<ProjectScreen projectId={project.id} />, {
      bookings: [makeHold(1, inProject)],
      expenses: [makeExpense(materials)],
    })

    await pressButtons('Invoice or quote', 'Create quote')
    await waitForSync()

    expect(api.list('documents')[0]?.line_items.at(-1)).toMatchObject({ unit_cents: 4000 })
  })

  test('a new invoice from the day itself starts with its rates', async () => {
    const day = makeWrappedDay(-1, '20:10')

    await renderProduction(<NewDocumentScreen params={{ booking_id: day.id }} />, {
      bookings: [day],
    })

    expect(await screen.findByText(/Overtime 1.5×/)).toBeOnTheScreen()
  })

  test('the project totals its quotes, invoices and costs', async () => {
    const day = makeWrappedDay(-1, '17:00')
    const makeTotal = (unit_cents: number) => ({
      booking_ids: [day.id],
      line_items: [{ description: 'Day rate', unit_cents }],
    })
    await renderProduction(<ProjectScreen projectId={project.id} />, {
      bookings: [day],
      documents: [
        makeDocument(client, { ...makeTotal(90000), type: 'quote', status: 'accepted' }),
        makeDocument(client, makeTotal(80000)),
        makeDocument(client, { ...makeTotal(70000), status: 'void' }),
      ],
      expenses: [makeExpense({ project_id: project.id })],
    })

    await screen.findByText('$32.00 spent')

    expect(screen.getByTestId('project-totals')).toHaveTextContent('$900Quoted$800Invoiced$32Spent')
  })
})

describe('holds', () => {
  test('a challenge made offline sets a deadline 24 hours ahead', async () => {
    const [first, second] = [makeHold(1, inProject), makeHold(2, { client })]
    const { setOnline } = await renderProduction(<BookingDetailScreen bookingId={second.id} />, {
      bookings: [first, second],
    })
    await screen.findByText('Holds on this day')
    await setOnline(false)

    await pressButtons('Challenge the first hold', 'Start challenge')

    expect(await screen.findByText('Challenged · 24 h left')).toBeOnTheScreen()
  })

  test('confirming can keep the other hold', async () => {
    const [first, second] = [makeHold(1, inProject), makeHold(2, { client })]
    const { api, waitForSync } = await renderProduction(
      <BookingDetailScreen bookingId={first.id} />,
      {
        bookings: [first, second],
      },
    )
    await screen.findByText('Holds on this day')

    await pressButtons('Confirm day', 'Confirm and keep the other hold')
    await waitForSync()

    expect([first, second].map(({ id }) => api.get('bookings', id).status)).toEqual([
      'confirmed',
      'requested',
    ])
  })

  test('a released hold is restored behind the remaining one', async () => {
    const released = makeHold(1, {
      ...inProject,
      status: 'cancelled',
      previous_status: 'requested',
    })
    const { api, waitForSync } = await renderProduction(
      <BookingDetailScreen bookingId={released.id} />,
      {
        bookings: [released, makeHold(1, { client })],
      },
    )
    await screen.findByRole('heading', { name: 'The Salt Orchard' })

    await pressButtons('Hold again')
    await waitForSync()

    expect(api.get('bookings', released.id)).toMatchObject({ status: 'requested', hold_rank: 2 })
  })

  test('Home flags a hold whose expiry has passed', async () => {
    const hold = makeHold(1, { ...inProject, hold_expires_at: addMinutesToInstant(new Date(), -5) })

    await renderProduction(<HomeHoldsSection />, { bookings: [hold] })

    expect(await screen.findByText('Hold expired')).toBeOnTheScreen()
  })

  test('a new hold on a held date becomes the second hold', async () => {
    const first = makeHold(1, { client })
    const params = { client_id: client.id, date: toWallClock(first.start_at, TEST_TIME_ZONE).date }
    const { api, waitForSync } = await renderProduction(<PlanDaysScreen params={params} />, {
      bookings: [first],
    })

    await userEvent.paste(await screen.findByLabelText('Job'), 'Spring campaign')
    await screen.findByText('Second hold')
    await pressButtons('Hold 1 day')
    await waitForSync()

    expect(api.list('bookings').find(({ id }) => id !== first.id)?.hold_rank).toBe(2)
  })
})

test('a rate card with only a day rate derives its other day rates', async () => {
  const { api, waitForSync } = await renderScreen(<RateCardForm />)

  await userEvent.paste(screen.getByLabelText('Name'), 'Commercial')
  await userEvent.paste(screen.getByLabelText('Day rate'), '800')
  await pressButtons('Save rate card')
  await waitForSync()

  expect(api.list('rate_cards')).toMatchObject([
    { rates: { half_day_rate_cents: 48000, prep_day_rate_cents: 40000 } },
  ])
})

describe('build sessions and materials', () => {
  const params = { client_id: client.id, project_id: project.id, title: 'Lifecast', kind: 'single' }

  test('adding a lifecast opens the editor for the project', async () => {
    await renderProduction(<ProjectScreen projectId={project.id} />, {})

    await pressButtons('Add event', 'Lifecast')

    expect(mockRouter.push).toHaveBeenCalledWith({ pathname: '/bookings/new', params })
  })

  test('a lifecast is saved as a booking of the project', async () => {
    const earlierVisit = makeBooking({ client, start_at: makeInstant('10:00', -40) })
    const { api, waitForSync } = await renderProduction(<NewBookingScreen params={params} />, {
      bookings: [earlierVisit],
    })
    await screen.findByRole('button', { name: 'Remove Event makeup' })

    await pressButtons('Save booking')
    await waitForSync()

    expect(api.list('bookings')).toContainEqual(
      expect.objectContaining({ title: 'Lifecast', project_id: project.id }),
    )
  })

  test('an invoice from the expenses of a project has their markup', async () => {
    const materials = { project_id: project.id, kind: 'prosthetic', markup_percent: 25 } as const
    const { api, waitForSync } = await renderProduction(
      <BillProjectExpensesScreen params={{ project_id: project.id, type: 'invoice' }} />,
      { expenses: [makeExpense(materials)] },
    )

    await pressButtons('Save draft')
    await waitForSync()

    expect(api.list('documents')[0]?.line_items).toMatchObject([{ unit_cents: 4000 }])
  })
})
