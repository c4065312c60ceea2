import { fireEvent, render, screen } from '@testing-library/react-native'

import { QueryBoundary, type QueryState } from './QueryBoundary'
import { Text } from './Text'

function renderBoundary(state: Partial<QueryState<string>>) {
  const query: QueryState<string> = {
    data: undefined,
    error: null,
    isPending: true,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...state,
  }
  render(<QueryBoundary query={query}>{(name) => <Text>{name}</Text>}</QueryBoundary>)
  return query
}

test('shows a skeleton during the first fetch', () => {
  renderBoundary({ fetchStatus: 'fetching' })

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('keeps cached data on screen when a refetch fails', () => {
  renderBoundary({ data: 'Dana', error: new Error('status=500') })

  expect(screen.getByText('Dana')).toBeOnTheScreen()
})

test('explains that an uncached record is unavailable offline', () => {
  renderBoundary({ fetchStatus: 'paused' })

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen()
})

test('names a timeout', () => {
  renderBoundary({ error: { code: 'timeout' } })

  expect(screen.getByText('This is taking too long')).toBeOnTheScreen()
})

test('refetches when the retry button is pressed', () => {
  const query = renderBoundary({ error: new Error('status=500') })

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

  expect(query.refetch).toHaveBeenCalledTimes(1)
})
