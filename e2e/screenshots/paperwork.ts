import type { Page } from '@playwright/test'

import { updateService } from '@/api/generated'

import { defineScenarios, getLocalDate, type Artist } from '../harness'
import { getPaperworkUrl, getSentDocumentUrl } from '../harness/publicPages'

const getBookingPath = (key: string) => (artist: Artist) =>
  `/bookings/${artist.getDemoId('bookings', key)}`
const getDocumentPath = (key: string) => (artist: Artist) =>
  `/sent-documents/${artist.getDemoId('sent_documents', key)}`
const getTemplatePath = (key: string) => (artist: Artist) =>
  `/templates/${artist.getDemoId('templates', key)}`
const getSendPath = (type: string, clientName: string) => (artist: Artist) =>
  `/sent-documents/new?type=${type}&client_id=${artist.getDemoId('clients', clientName)}`
const getPaperworkPath = (artist: Artist) => `${getBookingPath('quote-request')(artist)}/paperwork`

const getPageUrl = (key: string) => (artist: Artist) => getSentDocumentUrl(artist, key)
const getLinkUrl = (artist: Artist) => getPaperworkUrl(artist, 'quote-request')

async function getBookingFormUrl(artist: Artist) {
  const service_id = artist.getDemoId('services', 'Event makeup')
  const body = { intake_form_id: artist.getDemoId('templates', 'freelance-intake') }
  await updateService({ client: artist.client, path: { service_id }, body })
  const startDate = getLocalDate(10)
  return `${artist.business.page_url}/time?service_id=${service_id}&date=${startDate}`
}

function pressButton(name: string | RegExp) {
  return (page: Page) => page.getByRole('button', { name }).last().click()
}

async function completeUntilDeposit(page: Page) {
  await pressButton('Accept quote')(page)
  await page.getByLabel('Type your full name').fill('Odile Marsh')
  await page.getByLabel('I have read').check()
  await pressButton('Sign agreement')(page)
  await page.getByLabel('Any allergies').fill('None')
  await pressButton('Send answers')(page)
  await page.getByRole('heading', { name: 'Your deposit' }).waitFor()
}

defineScenarios([
  { name: 'templates', path: '/templates' },
  { name: 'starters', path: '/templates/starters?type=contract' },
  { name: 'contract-editor', path: '/templates/new?type=contract&starter=bridal-contract' },
  {
    name: 'merge-fields',
    path: getTemplatePath('bridal-contract'),
    steps: pressButton('Insert field'),
  },
  {
    name: 'contract-preview',
    path: getTemplatePath('bridal-contract'),
    async steps(page) {
      await pressButton('Preview')(page)
      await page.getByText('Alex Morgan').waitFor()
    },
  },
  { name: 'form-editor', path: getTemplatePath('bridal-intake') },
  {
    name: 'question',
    path: getTemplatePath('bridal-intake'),
    steps: pressButton(/^How would you/),
  },
  { name: 'booking-readiness', path: getBookingPath('wedding'), fullPage: true },
  { name: 'booking-link', path: getBookingPath('quote-request'), fullPage: true },
  { name: 'home', path: '/', fullPage: true },
  {
    name: 'client-documents',
    path: (artist) => `/clients/${artist.getDemoId('clients', 'Amara Whitfield')}?tab=documents`,
    fullPage: true,
  },
  { name: 'send-contract', path: getSendPath('contract', 'Imani Cole') },
  { name: 'send-missing-value', path: getSendPath('contract', 'Jules Tanaka') },
  { name: 'send-form', path: getSendPath('intake', 'Imani Cole') },
  { name: 'send-link', path: getPaperworkPath },
  { name: 'send-sheet', path: getPaperworkPath, steps: pressButton('Continue to send') },
  { name: 'unsigned', path: getDocumentPath('unsigned') },
  { name: 'signed', path: getDocumentPath('signed'), fullPage: true },
  { name: 'review', path: getDocumentPath('unreviewed') },
  { name: 'templates-empty', path: '/templates', account: 'new' },
  { name: 'templates-error', path: '/templates', state: 'error' },
  { name: 'document-loading', path: getDocumentPath('signed'), state: 'loading' },
  { name: 'document-error', path: getDocumentPath('signed'), state: 'error' },
  { name: 'template-loading', path: getTemplatePath('bridal-contract'), state: 'loading' },
  { name: 'send-offline', path: getPaperworkPath, state: 'offline' },
  { name: 'page-signed', surface: 'public', path: getPageUrl('signed'), fullPage: true },
  { name: 'page-submitted', surface: 'public', path: getPageUrl('reviewed') },
  { name: 'page-revoked', surface: 'public', path: '/sign/revoked' },
  { name: 'page-contract', surface: 'public', path: getPageUrl('unsigned'), fullPage: true },
  { name: 'page-form', surface: 'public', path: getPageUrl('unanswered'), fullPage: true },
  { name: 'page-quote-step', surface: 'public', path: getLinkUrl },
  { name: 'page-deposit-step', surface: 'public', path: getLinkUrl, steps: completeUntilDeposit },
  {
    name: 'page-all-set',
    surface: 'public',
    path: getLinkUrl,
    async steps(page) {
      await completeUntilDeposit(page)
      await page.getByRole('link', { name: /^Pay/ }).click()
      await pressButton('Continue to payment')(page)
      await pressButton(/^Pay$/)(page)
      await page.getByRole('link', { name: /^View your/ }).click()
    },
  },
  {
    name: 'page-booking-form',
    surface: 'public',
    path: getBookingFormUrl,
    fullPage: true,
    async steps(page) {
      await page.getByRole('radio').first().check({ force: true })
      await pressButton('Continue')(page)
      await page.getByRole('heading', { name: 'New client form' }).waitFor()
    },
  },
])
