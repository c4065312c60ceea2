import { act } from '@testing-library/react-native'

import { useAvailabilityWindowEdits } from '@/api/availabilityWindows'
import { useSetPublished } from '@/api/business'
import { useClientEdits } from '@/api/clients'
import { createClient } from '@/api/generated'
import { makeClient, makeService } from '@test/factories'
import { renderDataHook } from '@test/renderScreen'

import { useOnlineAction } from './useOnlineAction'

test('sends queued edits before the action', async () => {
  const { result, api } = await renderDataHook(
    () => ({ publish: useSetPublished(), ...useAvailabilityWindowEdits() }),
    { seed: (api) => api.insert('services', makeService()) },
  )

  await act(() => {
    result.current.createAvailabilityWindow({ weekday: 6, start_min: 540, end_min: 720 })
    return result.current.publish.mutateAsync(true)
  })

  expect(api.list('businesses')).toMatchObject([{ published: true }])
})

test('fails at once when offline', async () => {
  const { result, setOnline } = await renderDataHook(useSetPublished)
  await setOnline(false)

  await act(() =>
    expect(result.current.mutateAsync(true)).rejects.toMatchObject({ code: 'network_error' }),
  )
})

test('fails while an edit of its record is refused', async () => {
  const client = makeClient()
  const { result } = await renderDataHook(() => ({
    action: useOnlineAction({ run: jest.fn(), getRecordIds: () => [client.id] }),
    ...useClientEdits(),
  }))

  await act(async () => result.current.updateClient(client, { name: 'Dana' }))

  await act(() =>
    expect(result.current.action.mutateAsync()).rejects.toMatchObject({ code: 'unsynced_edits' }),
  )
})

test('a retry after a lost response causes no duplicate', async () => {
  const { result, api, network } = await renderDataHook(() =>
    useOnlineAction({ run: (name: string, headers) => createClient({ body: { name }, headers }) }),
  )
  network.lostResponseCount = 1
  await act(() => expect(result.current.mutateAsync('Dana')).rejects.toThrow())

  await act(() => result.current.mutateAsync('Dana'))

  expect(api.list('clients')).toHaveLength(1)
})
