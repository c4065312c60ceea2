import { SessionManager } from '@/session/SessionManager'
import { createTestDevice, type TestDevice } from '@test/testDevice'

import type { AccountData } from './accountData'

const PHOTO_FILE = { uri: 'cache://photo' }

let device: TestDevice
let manager: SessionManager
let account: AccountData

async function launchApp() {
  manager = new SessionManager(device.adapters)
  await manager.restore()
  account = manager.store.getState().accountData as AccountData
}

async function sendUploads() {
  account.uploadQueue.start()
  await account.uploadQueue.flush()
}

function countUploadRequests(): number {
  return device.api.requests.filter(({ path }) => path === '/media').length
}

beforeEach(async () => {
  device = await createTestDevice()
  await launchApp()
})

afterEach(() => account.close())

test('a waiting upload is sent after a restart', async () => {
  const mediaId = await account.uploadQueue.add(PHOTO_FILE, 'Photo')
  await account.close()

  await launchApp()
  await sendUploads()

  expect(device.api.list('media')).toEqual([{ id: mediaId }])
})

test('the local file is shown until it is uploaded', async () => {
  const mediaId = await account.uploadQueue.add(PHOTO_FILE, 'Photo')

  expect(await account.mediaFiles.loadUri(mediaId, 'large')).toContain(`/uploads/${mediaId}`)
})

test('an uploaded photo opens offline from its downloaded rendition', async () => {
  const mediaId = await account.uploadQueue.add(PHOTO_FILE, 'Photo')
  await sendUploads()

  device.network.setOnline(false)

  expect(await account.mediaFiles.loadUri(mediaId, 'large')).toContain(`/downloads/${mediaId}`)
})

test('a retry after a lost response stores one file', async () => {
  await account.uploadQueue.add(PHOTO_FILE, 'Photo')
  device.network.lostResponseCount = 1
  await sendUploads()

  await sendUploads()

  expect([countUploadRequests(), device.api.list('media').length]).toEqual([2, 1])
})

test('a full server disk keeps the upload waiting', async () => {
  device.api.failRoute('POST /media', 503, 'storage_full')
  const mediaId = await account.uploadQueue.add(PHOTO_FILE, 'Photo')

  await sendUploads()

  expect(account.uploadQueue.uploads).toEqual([{ mediaId, label: 'Photo' }])
})

test('a 200 from a captive portal does not count as an upload', async () => {
  device.api.setRoute('POST /media', () => '<html>')
  await account.uploadQueue.add(PHOTO_FILE, 'Photo')

  await sendUploads()

  expect(account.uploadQueue.uploads).toHaveLength(1)
})

test('a refused file keeps its reason and is not sent again', async () => {
  device.api.failRoute('POST /media', 422, 'corrupt_file')
  await account.uploadQueue.add(PHOTO_FILE, 'Photo')

  await sendUploads()
  await sendUploads()

  expect(account.uploadQueue.uploads).toMatchObject([{ refusalCode: 'corrupt_file' }])
  expect(countUploadRequests()).toBe(1)
})

test('a file over 40 MB is refused before it is queued', async () => {
  const addition = account.uploadQueue.add({ uri: 'cache://photo?size=50000000' }, 'Photo')

  await expect(addition).rejects.toMatchObject({ code: 'file_too_large' })
  expect(await device.adapters.files.listFiles('accounts')).toEqual([])
})

test('an upload waits for the edit that names it', async () => {
  const mediaId = await account.uploadQueue.add(PHOTO_FILE, 'Logo')
  account.queue.enqueue({
    method: 'PATCH',
    path: '/business',
    body: { logo_media_id: mediaId },
    resourceType: 'businesses',
    recordId: 'business-id',
    label: 'Edit business',
  })

  await sendUploads()

  expect(countUploadRequests()).toBe(0)
})

test('signing out erases the files', async () => {
  await account.uploadQueue.add(PHOTO_FILE, 'Photo')

  await manager.signOut()

  expect(await device.adapters.files.listFiles('accounts')).toEqual([])
})

test('the oldest downloads are evicted beyond 300 MB', async () => {
  const { files } = device.adapters
  const directoryPath = `accounts/${account.accountId}/downloads`
  await files.copyFile('cache://file?size=200000000', `${directoryPath}/older`)
  await files.copyFile('cache://file?size=200000000', `${directoryPath}/newer`)

  await account.mediaFiles.evictDownloads()

  expect(await files.listFiles(directoryPath)).toMatchObject([{ path: `${directoryPath}/newer` }])
})
