import { fireEvent, render, screen } from '@testing-library/react-native'

import { ReorderableList } from './ReorderableList'
import { findDropIndex } from './reordering'
import { Text } from './Text'

test('the moveDown accessibility action swaps a row with the next one', () => {
  const onReorder = jest.fn()
  render(
    <ReorderableList
      items={['Trial', 'Bridal', 'Event']}
      getKey={String}
      getLabel={String}
      renderItem={(name) => <Text>{name}</Text>}
      onReorder={onReorder}
    />,
  )

  fireEvent(screen.getByLabelText('Reorder Trial'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  })

  expect(onReorder).toHaveBeenCalledWith(['Bridal', 'Trial', 'Event'])
})

test('"Show more" draws the next page of rows', () => {
  render(
    <ReorderableList
      items={['Trial', 'Bridal', 'Event']}
      pageSize={1}
      getKey={String}
      getLabel={String}
      renderItem={(name) => <Text>{name}</Text>}
      onReorder={jest.fn()}
    />,
  )

  fireEvent.press(screen.getByText('Show more'))

  expect(screen.getAllByLabelText(/^Reorder /)).toHaveLength(2)
})

test.each([
  [40, 1],
  [51, 2],
  [-31, 0],
  [999, 3],
])('findDropIndex maps a drag of %i points from index 1 to index %i', (offset, expectedIndex) => {
  expect(findDropIndex([60, 60, 100, 60], 1, offset)).toBe(expectedIndex)
})
